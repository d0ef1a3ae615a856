import path from 'node:path';
import sharp from 'sharp';

export type PhotoSubject = 'asphalt' | 'base' | 'embankment' | 'guardrail' | 'pier' | 'rebar';

/** Crops of the 1200 × 900 originals. */
const CROPS = [
  { left: 0, top: 0, width: 1200, height: 900 },
  { left: 40, top: 100, width: 920, height: 690 },
  { left: 280, top: 190, width: 920, height: 690 },
  { left: 60, top: 70, width: 1080, height: 810 },
  { left: 20, top: 110, width: 760, height: 570 },
  { left: 420, top: 260, width: 780, height: 585 },
];
/** The other subjects show a tape measure, whose numbers must not be mirrored. */
const MIRRORED_SUBJECTS: PhotoSubject[] = ['asphalt', 'embankment', 'guardrail', 'pier'];
const OUTPUT_WIDTH = 880;

export const PHOTO_VARIANT_COUNT = CROPS.length;

const renderedPhotos = new Map<string, Promise<Buffer>>();

export function renderPhoto(subject: PhotoSubject, variantIndex: number): Promise<Buffer> {
  const key = `${subject}-${variantIndex}`;
  const photo = renderedPhotos.get(key) ?? cropPhoto(subject, variantIndex);
  renderedPhotos.set(key, photo);
  return photo;
}

function cropPhoto(subject: PhotoSubject, variantIndex: number): Promise<Buffer> {
  const crop = CROPS[variantIndex];
  if (!crop) {
    throw new RangeError(
      `variantIndex must be less than ${CROPS.length}, received ${variantIndex}`,
    );
  }
  return sharp(path.join(import.meta.dirname, 'photos', `${subject}.jpg`))
    .extract(crop)
    .resize(OUTPUT_WIDTH)
    .flop(variantIndex % 2 === 1 && MIRRORED_SUBJECTS.includes(subject))
    .jpeg({ quality: 75 })
    .toBuffer();
}

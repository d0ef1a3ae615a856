import interBold from '../assets/fonts/Inter-Bold.ttf';
import interMedium from '../assets/fonts/Inter-Medium.ttf';
import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';
import jetBrainsMonoMedium from '../assets/fonts/JetBrainsMono-Medium.ttf';
import notoSansScRegular from '../assets/fonts/NotoSansSC-Regular.ttf';
import { MONO_FONT_FAMILY, SANS_FONT_FAMILY } from '../src/shared/ui';

export const FONT_URLS: Record<string, string> = {
  'Inter-Regular.ttf': interRegular,
  'Inter-Medium.ttf': interMedium,
  'Inter-SemiBold.ttf': interSemiBold,
  'Inter-Bold.ttf': interBold,
  'JetBrainsMono-Medium.ttf': jetBrainsMonoMedium,
  'NotoSansSC-Regular.ttf': notoSansScRegular,
};

/** Registers the fonts under the family names and weights that the native projects give them. */
export async function loadFonts(): Promise<void> {
  const faces = [
    new FontFace(SANS_FONT_FAMILY, `url("${interRegular}")`, { weight: '400' }),
    new FontFace(SANS_FONT_FAMILY, `url("${interMedium}")`, { weight: '500' }),
    new FontFace(SANS_FONT_FAMILY, `url("${interSemiBold}")`, { weight: '600' }),
    new FontFace(SANS_FONT_FAMILY, `url("${interBold}")`, { weight: '700' }),
    new FontFace(MONO_FONT_FAMILY, `url("${jetBrainsMonoMedium}")`, { weight: '500' }),
  ];
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.map(face => face.load()));
}

import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import type {
  FileReference,
  FileVariant,
} from '../../../shared/infrastructure/files/AttachmentStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';

const VARIANTS_BY_SIZE: FileVariant[] = ['thumbnail', 'preview', 'original'];

async function findFirstStoredPath(
  { attachmentStore }: Workspace,
  photoId: string,
  variants: FileVariant[],
): Promise<string | null> {
  const photo: FileReference = { id: photoId, kind: 'photo' };
  for (const variant of variants) {
    if (await attachmentStore.hasFile(photo, variant)) {
      // Unlike getPath, fetchFile records the use, which postpones the file's eviction.
      return attachmentStore.fetchFile(photo, variant);
    }
  }
  return null;
}

/** Returns the path of the smallest copy that is at least `variant`, and downloads one if needed. */
export async function fetchPhoto(
  workspace: Workspace,
  photoId: string,
  variant: FileVariant,
): Promise<string> {
  const sufficientVariants = VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant));
  const storedPath = await findFirstStoredPath(workspace, photoId, sufficientVariants);
  return storedPath ?? workspace.attachmentStore.fetchFile({ id: photoId, kind: 'photo' }, variant);
}

/** Returns the path of the largest copy on the phone that is smaller than `variant`. */
export function findSmallerPhoto(
  workspace: Workspace,
  photoId: string,
  variant: FileVariant,
): Promise<string | null> {
  const smallerVariants = VARIANTS_BY_SIZE.slice(0, VARIANTS_BY_SIZE.indexOf(variant)).reverse();
  return findFirstStoredPath(workspace, photoId, smallerVariants);
}

/** Downloads previews one at a time, and stops without rejecting when the network or disk fails. */
export async function prefetchPreviews(workspace: Workspace, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    try {
      await fetchPhoto(workspace, photoId, 'preview');
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) return;
    }
  }
}

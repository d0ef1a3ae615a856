import type { Write } from './History';

function listTextTokens({ payload }: Write): string[] {
  if (payload.kind !== 'put') return [];
  if (payload.entity === 'workProcess') return payload.data.method.split(' ');
  return payload.entity === 'logEntry' ? payload.data.activities.split(' ') : [];
}

/** Returns whether `other` changed the server in a way that the author of `write` had not seen. */
function isConflictCause(write: Write, other: Write): boolean {
  const { payload } = write;
  // A resubmission stores its content, and takes a version, before it can be refused.
  const wasApplied = !other.refusedItem || other.refusedItem.savedVersion !== null;
  if (other === write || !wasApplied) return false;

  if (payload.entity === 'drawing') {
    return (
      other.payload.entity === 'drawing' &&
      other.payload.data.number === payload.data.number &&
      other.payload.data.supersedesDrawingId === payload.data.supersedesDrawingId
    );
  }
  if (other.entityId !== write.entityId) return false;
  if (!('version' in payload && 'version' in other.payload)) {
    return !listTextTokens(write).includes(other.token);
  }
  // Its content and its submission are a version each, and a phone may pull between the two.
  const versionCount = other.payload.kind === 'submit' && !other.refusedItem ? 2 : 1;
  return other.payload.version + versionCount > payload.version;
}

/** Returns whether one of `writes` that was queued before the refusal of `write` justifies it. */
export function hasRefusalCause(write: Write, writes: Write[]): boolean {
  const earlierWrites = writes.slice(0, write.writeCountAtRefusal);
  switch (write.refusedItem?.lastError?.code) {
    case 'version_conflict':
    case 'drawing_revision_outdated':
      return earlierWrites.some(other => isConflictCause(write, other));
    case 'not_found':
      return earlierWrites.some(
        other =>
          other.entityId === write.entityId && other.payload.kind === 'delete' && other !== write,
      );
    default:
      return false;
  }
}

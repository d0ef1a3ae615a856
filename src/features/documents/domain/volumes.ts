// pdf-lib holds a whole document in memory, and a second copy of it while saving.
export const MAX_VOLUME_RECORD_COUNT = 100;
export const MAX_VOLUME_ATTACHMENT_COUNT = 150;

/** Keeps the order of `records`, and never splits one. */
export function splitIntoVolumes<Entry extends { attachmentCount: number }>(
  records: Entry[],
): Entry[][] {
  const volumes: Entry[][] = [];
  let attachmentCount = 0;
  for (const record of records) {
    const volume = volumes.at(-1);
    attachmentCount += record.attachmentCount;
    if (
      volume &&
      volume.length < MAX_VOLUME_RECORD_COUNT &&
      attachmentCount <= MAX_VOLUME_ATTACHMENT_COUNT
    ) {
      volume.push(record);
    } else {
      volumes.push([record]);
      attachmentCount = record.attachmentCount;
    }
  }
  return volumes;
}

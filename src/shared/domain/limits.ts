export const BYTES_PER_MEGABYTE = 1_048_576;

export const MAX_NAME_LENGTH = 200;
export const MAX_CHECKPOINT_LABEL_LENGTH = 1_000;
export const MAX_LONG_TEXT_LENGTH = 5_000;
/** Checkpoints, test items and attendees of one record. */
export const MAX_LIST_LENGTH = 200;

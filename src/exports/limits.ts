export const MAX_ENTRIES = 5_000_000;
export const MAX_LIST_FILE_BYTES = 64 * 1024 * 1024;
export const MAX_VALUES_IN_FILE = 5_000_000;
export const MAX_ZIP_ENTRIES = 1_000_000;

/** Instagram starts a new followers part after this many entries. */
export const FULL_PART = 10_000;

/** These two follow from `MAX_ENTRIES`, and refuse an export from its directory alone. */
export const MAX_PARTS = MAX_ENTRIES / FULL_PART;
export const MAX_TOTAL_BYTES = MAX_ENTRIES * 400;

/** No time in an export or a backup is later. */
export const YEAR_2100 = 4_102_444_800;

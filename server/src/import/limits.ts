export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** A workbook's XML, unpacked. A table of 20,000 orchards comes to about 12 MB. */
export const MAX_UNPACKED_BYTES = 32_000_000;
/** A workbook's cells, counting the empty ones above and left of the furthest that is filled. */
export const MAX_CELLS = 2_000_000;

/** Rows of a CSV file, counting those that hold only separators. */
export const MAX_CSV_ROWS = 100_000;
export const MAX_CSV_COLUMNS = 256;
export const MAX_CSV_ROW_CHARACTERS = 64_000;

/** How many filled rows may come before the headings. */
export const MAX_TITLE_ROWS = 30;

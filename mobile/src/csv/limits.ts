export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROWS_PER_IMPORT = 20_000;
export const MAX_COLUMNS = 500;

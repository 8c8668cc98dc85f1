const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  linesPerQuote: 200,
  quantity: 999,
  photosPerDesign: 20,
  photoBytes: 15 * MEGABYTE,
  jsonBytes: 2 * MEGABYTE,
  noteLength: 2000,
  importRows: 20_000,
  importBytes: 10 * MEGABYTE,
  rowsPerPage: 200,
} as const;

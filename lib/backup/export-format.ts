export const EXPORT_FORMAT_VERSION = 1;

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** Appends UTF-8 text to a file. */
export type AppendText = (text: string) => Promise<void>;

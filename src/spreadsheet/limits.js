export const MAX_FILE_MEGABYTES = 30;

export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

export const MAX_ROW_COUNT = 20000;

/** Titles and headers must be within this many non-empty rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Readers stop here, before the header is known and data rows can be counted. */
export const MAX_RAW_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** About twice the XML of a workbook with MAX_ROW_COUNT full rows. */
export const MAX_WORKBOOK_XML_BYTE_COUNT = 64 * 1024 * 1024;

export { IMPORT_FIELDS, MONTH_FIELDS } from './cells/readCell';
export { listUnits } from './columnOptions';
export {
  groupColumns,
  isMappingComplete,
  remapColumns,
  updateColumns,
} from './editMapping';
export { exportPackets, exportPlans } from './exportCsv';
export { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';
export { DEFAULT_BATCH_SIZE, mapInBatches } from './mapInBatches';
export { parseSpreadsheet } from './parseSpreadsheet';
export { isRowProblem, readPackets } from './readPackets';
export { checkFileSize, hasNameColumn, readTables } from './readTables';
export { Refusal } from './Refusal';
export { getColumnLetter } from './rows';
export { createPreviewEntries } from './previewEntries';

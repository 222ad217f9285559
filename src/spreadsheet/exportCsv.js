import Papa from 'papaparse';
import { compareStrings, foldText } from '../utils/text';
import { getPacketTitle } from '../utils/packets';
import {
  formatNumber,
  fromMillimetres,
  getLengthUnit,
  getTemperatureUnit,
  roundTo,
  toFahrenheit,
} from '../utils/units';
import { escapeCell } from './cellEscaping';
import { mapInBatches } from './mapInBatches';

// Without it Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

// Hundredths of an inch or of a degree Fahrenheit restore the stored value.
const DECIMAL_COUNT = 2;

// Looking a string up costs more than the rest of its cell.
const cacheLookups = t => {
  const textsByKey = new Map();
  return key => textsByKey.get(key) ?? textsByKey.set(key, t(key)).get(key);
};

const createPacketColumns = (t, formatters) => {
  const { units, decimalSeparator, formatMonthRanges } = formatters;
  const formatDecimal = value =>
    formatNumber(roundTo(value, DECIMAL_COUNT), decimalSeparator);
  const formatLength = lengthMm =>
    formatDecimal(fromMillimetres(lengthMm, getLengthUnit(units)));
  const formatTemperature = celsius =>
    formatDecimal(units === 'imperial' ? toFahrenheit(celsius) : celsius);
  const formatFrostWindow = frostWindow =>
    `${t(`common.window.${frostWindow.method}`)}, ` +
    (frostWindow.frostDateType === 'firstFrost'
      ? t('common.frost.firstFrostDate')
      : t('common.frost.lastFrostDate')) +
    `: ${frostWindow.startWeekOffset} … ${frostWindow.endWeekOffset}`;

  const createColumn = (field, format, unit) => ({
    header: t(`common.field.${field}`) + (unit ? ` (${unit})` : ''),
    getCell: packet => (packet[field] === null ? '' : format(packet[field])),
  });

  return [
    createColumn('name', escapeCell),
    createColumn('variety', escapeCell),
    createColumn('type', type => t(`common.type.${type}`)),
    createColumn('brand', escapeCell),
    createColumn('sowIndoorMonths', formatMonthRanges),
    createColumn('sowOutdoorMonths', formatMonthRanges),
    createColumn('harvestMonths', formatMonthRanges),
    {
      header: t('spreadsheet.field.frostWindows'),
      getCell: packet => packet.frostWindows.map(formatFrostWindow).join('; '),
    },
    createColumn('depthMm', formatLength, getLengthUnit(units)),
    createColumn('plantSpacingMm', formatLength, getLengthUnit(units)),
    createColumn('rowSpacingMm', formatLength, getLengthUnit(units)),
    createColumn('germTempMinC', formatTemperature, getTemperatureUnit(units)),
    createColumn('germTempMaxC', formatTemperature, getTemperatureUnit(units)),
    createColumn('daysToGerminate', String),
    createColumn('bestBefore', String),
    createColumn('packedYear', String),
    createColumn(
      'germinationRatePercent',
      percent => `${formatNumber(percent, decimalSeparator)}%`,
    ),
    createColumn('germinationTestDate', String),
    createColumn('quantityNote', escapeCell),
    createColumn('storageLocation', escapeCell),
    createColumn('status', status => t(`common.status.${status}`)),
    createColumn('notes', escapeCell),
  ];
};

const createPlanColumns = (t, packetsById) => {
  const formatText = text => escapeCell(text ?? '');
  const createColumn = (name, getCell) => ({
    header: t(`spreadsheet.planColumn.${name}`),
    getCell,
  });
  const createPacketColumn = field => ({
    header: t(`common.field.${field}`),
    getCell: plan => formatText(packetsById[plan.packetId]?.[field]),
  });

  return [
    createColumn('date', plan => plan.date),
    createPacketColumn('name'),
    createPacketColumn('variety'),
    createColumn('method', plan => t(`common.window.${plan.method}`)),
    createColumn('status', plan => t(`spreadsheet.planStatus.${plan.status}`)),
    createColumn('quantity', plan => formatText(plan.quantity)),
    createColumn('note', plan => formatText(plan.note)),
  ];
};

const sortByKey = (items, getKey) =>
  items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);

const writeCsv = async (items, columns, { formatters, onProgress }) => {
  // Excel expects semicolons wherever numbers have a decimal comma.
  const delimiter = formatters.decimalSeparator === ',' ? ';' : ',';
  const writeRows = rows => Papa.unparse(rows, { delimiter, newline: NEWLINE });
  const toCells = item => columns.map(({ getCell }) => getCell(item));
  const blocks = await mapInBatches(
    items,
    batch => [writeRows(batch.map(toCells))],
    onProgress,
  );
  const header = writeRows([columns.map(column => column.header)]);
  return BYTE_ORDER_MARK + [header, ...blocks].join(NEWLINE) + NEWLINE;
};

/**
 * Resolves to CSV text with every editable field of `packets`, by name.
 * `options` has the language's `t` and `formatters`, and `onProgress`.
 */
export const exportPackets = (packets, options) =>
  writeCsv(
    sortByKey(packets, packet => foldText(getPacketTitle(packet))),
    createPacketColumns(cacheLookups(options.t), options.formatters),
    options,
  );

/** Resolves to CSV text with the planned, done and skipped `plans`, by date. */
export const exportPlans = (plans, packetsById, options) =>
  writeCsv(
    sortByKey(plans, plan => plan.date),
    createPlanColumns(cacheLookups(options.t), packetsById),
    options,
  );

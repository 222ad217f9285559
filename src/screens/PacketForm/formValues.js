// The form holds typed fields as text in the grower's units and language.
import { findCrop } from '../../crops';
import { readDate } from '../../parser/readers';
import { EMPTY_PACKET_FIELDS } from '../../utils/packets';
import {
  formatLengthInput,
  formatNumber,
  formatTemperatureValue,
  parseLength,
  parseNumber,
  parseTemperature,
} from '../../utils/units';

// `parse` gets trimmed, non-empty text and returns null when it cannot read it.
const CONVERTER_BY_KIND = {
  text: { format: text => text, parse: text => text },
  number: {
    format: (value, { decimalSeparator }) =>
      formatNumber(value, decimalSeparator),
    parse: parseNumber,
  },
  length: {
    format: (lengthMm, { units, decimalSeparator }) =>
      formatLengthInput(lengthMm, units, decimalSeparator),
    parse: (text, { units }) => parseLength(text, units),
  },
  temperature: {
    format: (celsius, { units, decimalSeparator }) =>
      formatTemperatureValue(celsius, units, decimalSeparator),
    parse: (text, { units }) => parseTemperature(text, units),
  },
  date: {
    format: (date, { formatBestBefore }) => formatBestBefore(date),
    parse: text => readDate(text)?.date ?? null,
  },
};

export const KIND_BY_TYPED_FIELD = {
  name: 'text',
  variety: 'text',
  brand: 'text',
  quantityNote: 'text',
  storageLocation: 'text',
  notes: 'text',
  daysToGerminate: 'number',
  packedYear: 'number',
  germinationRatePercent: 'number',
  depthMm: 'length',
  plantSpacingMm: 'length',
  rowSpacingMm: 'length',
  germTempMinC: 'temperature',
  germTempMaxC: 'temperature',
  bestBefore: 'date',
};

const FIELD_NAMES = Object.keys(EMPTY_PACKET_FIELDS);

const getConverter = name => CONVERTER_BY_KIND[KIND_BY_TYPED_FIELD[name]];

const mapFields = getValue =>
  Object.fromEntries(FIELD_NAMES.map(name => [name, getValue(name)]));

const formatField = (name, value, formatters) =>
  value === null ? '' : getConverter(name).format(value, formatters);

// Unreadable text becomes NaN, which the schema rejects for every field.
const parseField = (name, text, formatters) =>
  text.trim() === ''
    ? null
    : (getConverter(name).parse(text.trim(), formatters) ?? NaN);

/** While the grower has chosen no type, it follows the name. */
export const getEffectiveType = (type, name) =>
  type ?? findCrop(name)?.type ?? 'other';

export const toFormValues = (fields, formatters) =>
  mapFields(name =>
    getConverter(name)
      ? formatField(name, fields[name], formatters)
      : fields[name],
  );

/** An untouched field keeps its initial value, which conversion could alter. */
export const toPacketFields = (values, initialFields, formatters) => {
  const initialValues = toFormValues(initialFields, formatters);
  const fields = mapFields(name => {
    if (values[name] === initialValues[name]) {
      return initialFields[name];
    }
    return getConverter(name)
      ? parseField(name, values[name], formatters)
      : values[name];
  });
  return { ...fields, type: getEffectiveType(values.type, values.name) };
};

const isSameValue = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Returns the fields that differ from `initialFields`. */
export const getChangedFields = (fields, initialFields) => {
  const changes = Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isSameValue(value, initialFields[name]),
    ),
  );
  // Without this, the store takes months that follow new frost dates as typed.
  return changes.sowIndoorMonths || changes.sowOutdoorMonths
    ? { ...changes, frostWindows: fields.frostWindows }
    : changes;
};

import { listInvalidFields } from '../contract.js';
import { ROW_TYPES } from './rowTypes.js';

// PostgreSQL returns a uuid in lower case.
const UUID_FIELDS = ['packetId', 'seriesId'];

const listEnvelopeErrors = change => {
  const fields = listInvalidFields('Change', change);
  if (fields.length > 0) {
    return fields;
  }
  return [
    ...(change.type !== 'settings' && !change.id ? ['id'] : []),
    ...(change.operation === 'put' && !change.row ? ['row'] : []),
  ];
};

const listRowErrors = (type, row) => {
  const fields = listInvalidFields(ROW_TYPES[type].writeSchemaName, row);
  const isRangeInverted =
    type === 'packet' &&
    fields.length === 0 &&
    (row.germTempMinC ?? -Infinity) > (row.germTempMaxC ?? Infinity);
  return isRangeInverted ? ['germTempMinC', 'germTempMaxC'] : fields;
};

const pickFrostWindow = ({
  method,
  frostDateType,
  startWeekOffset,
  endWeekOffset,
}) => ({
  method,
  frostDateType,
  startWeekOffset,
  endWeekOffset,
});

/** Returns `value` as PostgreSQL will store and return it. */
const normalizeValue = (field, value) => {
  if (field === 'frostWindows') {
    return value.map(pickFrostWindow);
  }
  if (typeof value !== 'string') {
    return value;
  }
  // UTF-8 cannot encode a lone surrogate, as left by text cut within an emoji.
  return UUID_FIELDS.includes(field)
    ? value.toLowerCase()
    : value.toWellFormed();
};

const parseWrite = ({ fields, emptyValues }, row) => {
  const values = { ...emptyValues };
  for (const field of fields) {
    values[field] = normalizeValue(field, row[field] ?? emptyValues[field]);
  }
  const { createdAt, updatedAt, fieldUpdatedAt } = row;
  return { values, createdAt, updatedAt, fieldUpdatedAt };
};

/**
 * Validates one item of a batch. Returns `{invalidFields}`, or `{type, id,
 * operation, write}`, where a put's `write.values` holds every editable field.
 */
export const parseChange = change => {
  const envelopeErrors = listEnvelopeErrors(change);
  if (envelopeErrors.length > 0) {
    return { invalidFields: envelopeErrors };
  }
  const { type, operation, row } = change;
  const id = type === 'settings' ? undefined : change.id.toLowerCase();
  if (operation === 'delete') {
    return { type, id, operation };
  }
  const invalidFields = listRowErrors(type, row);
  return invalidFields.length > 0
    ? { invalidFields }
    : { type, id, operation, write: parseWrite(ROW_TYPES[type], row) };
};

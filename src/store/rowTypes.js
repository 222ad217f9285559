import { EMPTY_PACKET_FIELDS } from '../utils/packets';
import { getDefaultUnits } from '../utils/units';

/** In dependency order: a plan refers to a packet. */
export const ROW_TYPES = ['packet', 'plan', 'settings'];

/** An account has one settings row. The API gives it no id. */
export const SETTINGS_ID = 'settings';

const EMPTY_FIELDS = {
  packet: EMPTY_PACKET_FIELDS,
  plan: {
    packetId: null,
    date: null,
    method: 'outdoor',
    quantity: null,
    note: null,
    status: 'planned',
    seriesId: null,
  },
  settings: {
    units: 'metric',
    reminderTime: '08:00',
    timezone: 'UTC',
    lastFrostDate: null,
    firstFrostDate: null,
  },
};

/** The editable fields of each row type: all but ids and timestamps. */
export const FIELD_NAMES = Object.fromEntries(
  ROW_TYPES.map(type => [type, Object.keys(EMPTY_FIELDS[type])]),
);

// The fields of a group constrain each other, so they merge as one field.
const FIELD_GROUPS = [
  ['germTempMinC', 'germTempMaxC'],
  ['frostWindows', 'sowIndoorMonths', 'sowOutdoorMonths'],
];

export const getFieldGroup = fieldName =>
  FIELD_GROUPS.find(group => group.includes(fieldName)) ?? [fieldName];

/** Builds a complete row. Keys of `fields` that are not editable are ignored. */
export const buildRow = (type, { id, userId, fields, timestamp }) => {
  const row = type === 'settings' ? { userId } : { id, userId };
  for (const name of FIELD_NAMES[type]) {
    row[name] = fields[name] ?? EMPTY_FIELDS[type][name];
  }
  if (type === 'packet') {
    row.createdAt = timestamp;
  }
  row.updatedAt = timestamp;
  return row;
};

export const getDefaultSettings = device => ({
  ...EMPTY_FIELDS.settings,
  units: getDefaultUnits(device.getCountry()),
  timezone: device.getTimeZone(),
});

/** Compares two JSON values by content. */
export const isEqualValue = (first, second) => {
  if (first === second) {
    return true;
  }
  if (typeof first !== 'object' || typeof second !== 'object') {
    return false;
  }
  if (first === null || second === null) {
    return false;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isEqualValue(first[key], second[key]))
  );
};

import { CONTRACT } from '../contract.js';

const { schemas } = CONTRACT.components;

const isArraySchema = schema =>
  (schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema).type ===
  'array';

/**
 * A merge group is a list of fields that share one edit time, stored under the
 * name of the first. Each field outside `jointGroups` is a group of its own.
 */
const defineRowType = ({ schemaName, jointGroups = [], ...rowType }) => {
  const { properties } = schemas[`${schemaName}Fields`];
  const fields = Object.keys(properties);
  const singleFields = fields.filter(
    field => !jointGroups.flat().includes(field),
  );
  return {
    ...rowType,
    writeSchemaName: `${schemaName}Write`,
    fields,
    emptyValues: Object.fromEntries(
      fields.map(field => [
        field,
        isArraySchema(properties[field]) ? [] : null,
      ]),
    ),
    mergeGroups: [...jointGroups, ...singleFields.map(field => [field])],
  };
};

/** The synced records. Their editable fields come from the contract. */
export const ROW_TYPES = {
  packet: defineRowType({
    schemaName: 'Packet',
    tableName: 'packets',
    keyFields: ['userId', 'id'],
    timestampFields: ['createdAt', 'updatedAt'],
    jointGroups: [
      ['germTempMinC', 'germTempMaxC'],
      ['frostWindows', 'sowIndoorMonths', 'sowOutdoorMonths'],
    ],
  }),
  plan: defineRowType({
    schemaName: 'Plan',
    tableName: 'plans',
    keyFields: ['userId', 'id'],
    timestampFields: ['updatedAt'],
  }),
  settings: defineRowType({
    schemaName: 'Settings',
    tableName: 'settings',
    keyFields: ['userId'],
    timestampFields: ['updatedAt'],
  }),
};

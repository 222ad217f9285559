import { CONTRACT } from '../contract.js';

const { schemas } = CONTRACT.components;

const isArraySchema = schema =>
  (schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema).type ===
  'array';

/**
 * A merge group is a list of fields that share one edit time, stored under the
 * name of the first. Each field outside `jointGroups` is a group of its own.
 */
const defineRowType = ({
  schemaName,
  tableName,
  keyFields,
  timestampFields,
  jointGroups = [],
}) => {
  const { properties } = schemas[`${schemaName}Fields`];
  const fields = Object.keys(properties);
  const mergeGroups = [
    ...jointGroups,
    ...fields
      .filter(field => !jointGroups.flat().includes(field))
      .map(field => [field]),
  ];
  // Rows are filled into copies of these templates. V8 turns an object that
  // gets its many properties one by one into a slow dictionary.
  const createTemplate = names =>
    Object.fromEntries(
      names.map(name => [
        name,
        name in properties && isArraySchema(properties[name]) ? [] : null,
      ]),
    );
  return {
    tableName,
    keyFields,
    fields,
    writeSchemaName: `${schemaName}Write`,
    emptyValues: createTemplate(fields),
    emptyRow: createTemplate([...keyFields, ...fields, ...timestampFields]),
    mergeGroups,
    groupNameByField: new Map(
      mergeGroups.flatMap(group => group.map(field => [field, group[0]])),
    ),
  };
};

/** The synced records. Their editable fields come from the contract. */
export const ROW_TYPES = {
  packet: defineRowType({
    schemaName: 'Packet',
    tableName: 'packets',
    keyFields: ['id', 'userId'],
    timestampFields: ['createdAt', 'updatedAt'],
    jointGroups: [
      ['germTempMinC', 'germTempMaxC'],
      ['frostWindows', 'sowIndoorMonths', 'sowOutdoorMonths'],
    ],
  }),
  plan: defineRowType({
    schemaName: 'Plan',
    tableName: 'plans',
    keyFields: ['id', 'userId'],
    timestampFields: ['updatedAt'],
  }),
  settings: defineRowType({
    schemaName: 'Settings',
    tableName: 'settings',
    keyFields: ['userId'],
    timestampFields: ['updatedAt'],
  }),
};

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import yaml from 'js-yaml';

export const CONTRACT_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);

export const CONTRACT = yaml.load(readFileSync(CONTRACT_PATH, 'utf8'));

export const LIMITS = CONTRACT['x-limits'];

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema({ components: CONTRACT.components }, 'contract');

const getValidator = pointer =>
  ajv.getSchema(`contract#/components/schemas/${pointer}`);

const getSchemaName = reference => reference.split('/').at(-1);

/** Flattens `allOf` into one `{name, isRequired, pointer}` per property. */
const listProperties = (schema, pointer) => {
  if (schema.$ref) {
    const name = getSchemaName(schema.$ref);
    return listProperties(CONTRACT.components.schemas[name], name);
  }
  if (schema.allOf) {
    return schema.allOf.flatMap((part, index) =>
      listProperties(part, `${pointer}/allOf/${index}`),
    );
  }
  return Object.keys(schema.properties).map(name => ({
    name,
    isRequired: schema.required?.includes(name) ?? false,
    pointer: `${pointer}/properties/${name}`,
  }));
};

export const matchesSchema = (schemaName, value) =>
  getValidator(schemaName)(value);

/**
 * Lists the properties of `value` that break the contract's object schema.
 * Each is checked up to its first error: Ajv's `allErrors` would allocate one
 * error for every item of an oversized array.
 */
export const listInvalidFields = (schemaName, value) =>
  matchesSchema(schemaName, value)
    ? []
    : listProperties({ $ref: schemaName })
        .filter(({ name, isRequired, pointer }) =>
          value?.[name] === undefined
            ? isRequired
            : !getValidator(pointer)(value[name]),
        )
        .map(({ name }) => name);

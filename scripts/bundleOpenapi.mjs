// Joins server/openapi/*.yaml into server/openapi.yaml, and derives the Go struct tags from the
// schema keywords so that each input rule is written once.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import YAML from 'yaml';

const SOURCE_DIRECTORY = 'server/openapi';
const OUTPUT_FILE = 'server/openapi.yaml';
const ERROR_RESPONSE = { $ref: '#/components/responses/Error' };
const FORMAT_RULES = { email: 'email', date: 'datetime=2006-01-02', 'time-of-day': 'timeofday' };
const FORMATS_WITH_ZERO_VALUE = ['uuid', 'date-time'];

function mergeUniqueKeys(target, source, fileName) {
  for (const [key, value] of Object.entries(source ?? {})) {
    if (key in target) throw new Error(`${fileName} redefines "${key}"`);
    target[key] = value;
  }
}

function readContract() {
  const contract = { paths: {}, components: {} };
  for (const fileName of readdirSync(SOURCE_DIRECTORY).sort()) {
    const source = readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');
    const { paths = {}, components = {}, ...header } = YAML.parse(source);
    mergeUniqueKeys(contract, header, fileName);
    for (const [path, operations] of Object.entries(paths)) {
      mergeUniqueKeys((contract.paths[path] ??= {}), operations, fileName);
    }
    for (const [section, definitions] of Object.entries(components)) {
      mergeUniqueKeys((contract.components[section] ??= {}), definitions, fileName);
    }
  }
  return contract;
}

const { paths, components, ...header } = readContract();

function resolveSchema(schema) {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  return reference ? { ...components.schemas[reference.split('/').pop()], ...schema } : schema;
}

function listValidationRules(unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  const minimum = schema.minimum ?? schema.minItems ?? schema.minLength;
  const maximum = schema.maximum ?? schema.maxItems ?? schema.maxLength;
  const rules = [
    FORMATS_WITH_ZERO_VALUE.includes(schema.format) && 'required',
    schema.minLength > 0 && 'notblank',
    minimum !== undefined && `min=${minimum}`,
    maximum !== undefined && `max=${maximum}`,
    schema.uniqueItems && 'unique',
    schema.enum && `oneof=${schema.enum.filter((value) => value !== null).join(' ')}`,
    FORMAT_RULES[schema.format],
    schema['x-validate'],
  ].filter(Boolean);
  return schema.items ? [...rules, 'dive', ...listValidationRules(schema.items)] : rules;
}

function createTags(unresolvedSchema, isRequired) {
  const schema = resolveSchema(unresolvedSchema);
  const rules = listValidationRules(schema);
  const tags = {};
  if (rules.length > 0) {
    tags.validate = (isRequired && !schema.nullable ? rules : ['omitnil', ...rules]).join(',');
  }
  // Lets GORM scan a JSON column of a query straight into the response struct.
  if (schema.type === 'array' || schema.type === 'object') tags.gorm = 'serializer:json';
  return Object.keys(tags).length > 0 ? { 'x-oapi-codegen-extra-tags': tags } : {};
}

function addTags(node) {
  if (node === null || typeof node !== 'object') return;
  Object.values(node).forEach(addTags);
  if (node.in === 'query') Object.assign(node, createTags(node.schema, node.required));
  if (node.type !== 'object') return;
  for (const [name, property] of Object.entries(node.properties ?? {})) {
    const tags = createTags(property, node.required?.includes(name));
    // OpenAPI 3.0 ignores the siblings of $ref.
    const needsWrapper = property.$ref && Object.keys(tags).length > 0;
    node.properties[name] = { ...(needsWrapper ? { allOf: [property] } : property), ...tags };
  }
}

addTags({ paths, components });
for (const operation of Object.values(paths).flatMap(Object.values)) {
  operation.responses.default = ERROR_RESPONSE;
  if (operation['x-permission'] === 'public') operation.security = [];
}

writeFileSync(
  OUTPUT_FILE,
  `# Generated from ${SOURCE_DIRECTORY}/*.yaml by "npm run generate". Do not edit.\n` +
    YAML.stringify({ ...header, paths, components }, { aliasDuplicateObjects: false }),
);

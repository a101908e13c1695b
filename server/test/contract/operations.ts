import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** Inlines $ref and allOf, at every depth. */
function resolveSchema({ $ref, allOf, ...schema }) {
  if (allOf) return resolveSchema(Object.assign(schema, ...allOf));
  if ($ref) {
    return resolveSchema({ ...document.components.schemas[$ref.split('/').at(-1)], ...schema });
  }
  return {
    ...schema,
    ...(schema.items && { items: resolveSchema(schema.items) }),
    ...(schema.properties && { properties: mapValues(schema.properties, resolveSchema) }),
  };
}

function toOperation(method, path, { operationId, security, parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return {
    operationId,
    method,
    path,
    name: `${method} ${path}`,
    isPublic: security?.length === 0,
    isUpload: Boolean(requestBody?.content['multipart/form-data']),
    /** The schema of each path or query parameter by its name, and of the JSON body as `body`. */
    inputSchemas: {
      ...Object.fromEntries(parameters.map(({ name, schema }) => [name, resolveSchema(schema)])),
      ...(bodySchema && { body: resolveSchema(bodySchema) }),
    },
  };
}

/** Every route of openapi.json. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, definitions]) =>
  Object.entries(definitions).map(([method, definition]) =>
    toOperation(method.toUpperCase(), path, definition),
  ),
);

export const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);

function listNestedFields(schema, path) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path, schema, name: path.findLast((key) => typeof key === 'string') },
    ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ];
}

/** Lists each input of operation at every depth, with a path such as ['body', 'items', 0]. */
export function listFields({ inputSchemas }) {
  return Object.entries(inputSchemas).flatMap(([name, schema]) => listNestedFields(schema, [name]));
}

import { randomUUID } from 'node:crypto';
import { buildEmail, buildOnboarding, TEST_START_TIME } from '../support/builders.js';
import { buildSchedule } from '../support/check-ins.js';
import { createImage } from '../support/photos.js';
import { mapValues } from './operations.js';

const JPEG = await createImage().jpeg().toBuffer();

/** Values for the fields whose rules openapi.json cannot express. undefined omits a field. */
function buildFieldValues(operation) {
  return {
    ...buildOnboarding(),
    ...buildSchedule(),
    ...(operation.isPublic && { phone: undefined }),
    email: buildEmail(),
    code: '000000',
    cursor: undefined,
    limit: 20,
    photoUrl: undefined,
    method: 'chat',
    targetDate: '2027-12-01',
    fileContent: 'date,weight (kg)\n2026-12-30,80.5',
    receipt: `fake-receipt:${randomUUID()}`,
  };
}

function buildValue(schema, options) {
  if (schema.enum) return schema.enum[0];
  if (schema.properties) return buildObject(schema.properties, options);
  if (schema.items) return [buildValue(schema.items, options)];
  if (schema.type === 'boolean') return false;
  if (schema.type !== 'string') return (schema.minimum ?? 0) + 1;
  const valuesByFormat = { uuid: options.id, date: '2027-01-06', 'date-time': TEST_START_TIME };
  return valuesByFormat[schema.format] ?? options.text;
}

function buildObject(schemas, options) {
  return mapValues(schemas, (schema, name) =>
    name in options.fieldValues ? options.fieldValues[name] : buildValue(schema, options),
  );
}

/** Builds a valid input in which each UUID is id, each free text is text, and fields override. */
export function buildInput(operation, { id = randomUUID(), text = 'oatmeal', fields = {} } = {}) {
  const fieldValues = { ...buildFieldValues(operation), ...fields };
  return buildObject(operation.inputSchemas, { id, text, fieldValues });
}

/** Returns a copy of input with value at path. */
export function replaceValue(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceValue(input[key], remainingPath, value);
  return Array.isArray(input) ? input.with(key, child) : { ...input, [key]: child };
}

export function buildUrl({ path }, { body: _body, ...parameters }) {
  const query = new URLSearchParams(
    Object.entries(parameters).filter(
      ([name, value]) => value !== undefined && !path.includes(`{${name}}`),
    ),
  );
  const pathname = path.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(parameters[name]).toWellFormed()),
  );
  return `${pathname}?${query}`;
}

export function sendInput(client, operation, input = buildInput(operation)) {
  const form = new FormData();
  form.append('file', new Blob([JPEG]), 'photo.jpg');
  const body = operation.isUpload ? form : input.body;
  return client.sendRequest(operation.method, buildUrl(operation, input), body);
}

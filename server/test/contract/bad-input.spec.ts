import { once } from 'node:events';
import { request } from 'node:http';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dumpRows } from '../support/dump-rows.js';
import { startTestServer } from '../support/test-server.js';
import { createExtremeArbitrary, listInvalidArbitraries } from './arbitraries.js';
import { listFields, OPERATIONS } from './operations.js';
import { buildInput, buildUrl, replaceValue, sendInput } from './sample-inputs.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS_PER_FIELD = 5;
const OVERSIZED_BODY_BYTES = 30 * 1024 * 1024;

const { apiUrl, createUser, queryRows } = await startTestServer();

/** Yields copies of a valid input that each have one invalid value. */
function* generateInvalidInputs(operation, fields) {
  for (const [fieldIndex, field] of fields.entries()) {
    for (const arbitrary of listInvalidArbitraries(field)) {
      const [value] = fc.sample(arbitrary, { seed: SEED + fieldIndex, numRuns: 1 });
      const description = `${field.path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
      yield { description, input: replaceValue(buildInput(operation), field.path, value) };
    }
  }
}

/** A username check and a health batch report an invalid value or record with status 200. */
function listRefusingFields(operation) {
  if (operation.operationId === 'checkUsername') return [];
  const isHealthRecordField = ({ path }) =>
    /^body\.(weighIns|workouts|steps)\.0/.test(path.join('.'));
  return listFields(operation).filter((field) => !isHealthRecordField(field));
}

/** Sends content with the given headers, whatever content-length they declare. */
async function sendRawRequest(operation, headers, content = '') {
  const url = apiUrl + buildUrl(operation, buildInput(operation));
  const clientRequest = request(url, { method: operation.method, headers, agent: false });
  clientRequest.write(content);
  const [response] = await once(clientRequest, 'response');
  clientRequest.destroy();
  return response.statusCode;
}

function buildHeaders(user, contentLength, contentType = 'application/json') {
  const authorization = `Bearer ${user.accessToken}`;
  return { authorization, 'content-type': contentType, 'content-length': contentLength };
}

describe.each(OPERATIONS.filter((operation) => listFields(operation).length > 0))(
  '$name',
  (operation) => {
    it('accepts the input that the other tests alter', async () => {
      const response = await sendInput(await createUser(), operation);

      expect(response.body.issues).toBeUndefined();
    });

    it('refuses each invalid value with a 4xx error, and stores nothing', async () => {
      const user = await createUser();
      const expectedRows = await dumpRows(queryRows, ['rate_limits']);

      const failures = [];
      for (const { description, input } of generateInvalidInputs(
        operation,
        listRefusingFields(operation),
      )) {
        const { status, body } = await sendInput(user, operation, input);
        const isRefused = [400, 401, 422].includes(status) && body.code && body.message;
        if (!isRefused) failures.push(`${description}: ${status}`);
      }

      expect(failures).toEqual([]);
      expect(await dumpRows(queryRows, ['rate_limits'])).toEqual(expectedRows);
    });

    it('causes no 5xx error with extreme values, also in later reads', async () => {
      const user = await createUser();

      const failures = [];
      for (const [fieldIndex, field] of listFields(operation).entries()) {
        const sampling = { seed: SEED + fieldIndex, numRuns: RUNS_PER_FIELD };
        for (const value of new Set(fc.sample(createExtremeArbitrary(field), sampling))) {
          const input = replaceValue(buildInput(operation), field.path, value);
          const { status } = await sendInput(user, operation, input);
          if (status >= 500) failures.push(`${field.path.join('.')} = ${JSON.stringify(value)}`);
        }
      }
      for (const reader of operation.method === 'GET' ? [] : OPERATIONS) {
        if (reader.method !== 'GET') continue;
        if ((await sendInput(user, reader)).status >= 500) failures.push(reader.name);
      }

      expect(failures).toEqual([]);
    });
  },
);

it('POST /health-sync keeps a batch that has an invalid record', async () => {
  const operation = OPERATIONS.find(({ operationId }) => operationId === 'syncHealthBatch');
  const recordFields = listFields(operation).filter(({ path }) => path.length > 3);
  const user = await createUser();

  const failures = [];
  for (const { description, input } of generateInvalidInputs(operation, recordFields)) {
    const { status } = await sendInput(user, operation, input);
    if (status !== 200) failures.push(`${description}: ${status}`);
  }

  expect(failures).toEqual([]);
});

describe.each(OPERATIONS.filter(({ inputSchemas, isUpload }) => inputSchemas.body || isUpload))(
  'the body of $name',
  (operation) => {
    it('is refused unread when it is oversized', async () => {
      const headers = buildHeaders(await createUser(), OVERSIZED_BODY_BYTES);

      expect(await sendRawRequest(operation, headers)).toBe(413);
    });

    it.each([
      ['application/json', '{"id":', 400],
      ['application/json', '{"__proto__":{"plan":"pro"}}', 400],
      ['application/xml', '<id/>', 415],
    ])('is refused as %s %s', async (contentType, content, expectedStatus) => {
      const headers = buildHeaders(await createUser(), content.length, contentType);

      expect(await sendRawRequest(operation, headers, content)).toBe(expectedStatus);
    });
  },
);

it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
  'POST /media refuses a truncated body of type %s',
  async (contentType) => {
    const operation = OPERATIONS.find(({ isUpload }) => isUpload);
    const content = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nab';
    const headers = buildHeaders(await createUser(), content.length, contentType);

    expect(await sendRawRequest(operation, headers, content)).toBe(400);
  },
);

it('POST /imports refuses an invalid token before it reads a large body', async () => {
  const operation = OPERATIONS.find(({ operationId }) => operationId === 'importFile');
  const headers = buildHeaders({ accessToken: 'invalid' }, 5 * 1024 * 1024);

  expect(await sendRawRequest(operation, headers)).toBe(401);
});

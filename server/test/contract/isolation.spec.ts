import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildMeal, TEST_START_TIME } from '../support/builders.js';
import { dumpMemberRows } from '../support/dump-rows.js';
import { buildHealthWeighIn } from '../support/health-builders.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { listFields, PRIVATE_OPERATIONS } from './operations.js';
import { buildInput, sendInput } from './sample-inputs.js';

const OWNER_TEXT = 'zanzibar stew';
const OWNER_WEIGHT_KG = 81.237;
const OWNER_PHONE = '+12025550177';
/** Other members send the same external id, since buildInput uses its default text for it. */
const SHARED_EXTERNAL_ID = 'oatmeal';

const { apiUrl, clock, createUser, queryRows } = await startTestServer();

/** Returns a member who has used every route that stores something. */
async function createOwner() {
  clock.setTime(TEST_START_TIME);
  const user = await createUser();
  const fields = { weightKg: OWNER_WEIGHT_KG, phone: OWNER_PHONE, externalId: SHARED_EXTERNAL_ID };
  for (const operation of PRIVATE_OPERATIONS) {
    if (operation.method === 'DELETE' || operation.operationId === 'revokeSession') continue;
    await sendInput(user, operation, buildInput(operation, { text: OWNER_TEXT, fields }));
  }
  const flaggedWeighIn = buildHealthWeighIn({ weightKg: 60 });
  await user.post('/health-sync', { weighIns: [flaggedWeighIn] });
  const photoUrl = await uploadPhoto(apiUrl, user);
  await user.post('/meals', buildMeal({ photoUrl }));
  return { ...user, photoUrl };
}

const owner = await createOwner();
const ownerRows = await dumpMemberRows(queryRows, owner);
const recordIds = [...new Set(ownerRows.join().match(/\w{8}(-\w{4}){3}-\w{12}/g))].filter(
  (id) => id !== owner.id && id !== owner.authId,
);
const ownerValues = [OWNER_TEXT, String(OWNER_WEIGHT_KG), OWNER_PHONE, owner.email, owner.id];

function readText({ headers, body }) {
  if (headers.get('content-type') !== 'application/zip') return JSON.stringify(body);
  return Object.entries(unzipSync(body))
    .map(([fileName, content]) => fileName + Buffer.from(content).toString())
    .join();
}

/** Sends operation as another member, once for each of the owner's ids if it takes an id. */
async function sendAsOtherMember(operation) {
  const hasIdField = listFields(operation).some(({ schema }) => schema.format === 'uuid');
  const user = await createUser();
  const exchanges = [];
  for (const id of hasIdField ? recordIds : [undefined]) {
    const response = await sendInput(user, operation, buildInput(operation, { id }));
    exchanges.push({ id, response });
  }
  return exchanges;
}

it('has stored each value that the other tests search for', () => {
  expect(ownerValues.filter((value) => !ownerRows.join().includes(value))).toEqual([]);
});

describe.each(PRIVATE_OPERATIONS)('$name', (operation) => {
  it("reads none of another member's data", async () => {
    const exchanges = await sendAsOtherMember(operation);

    const leakedValues = exchanges.flatMap(({ id, response }) => {
      const text = readText(response).toLowerCase();
      return [...ownerValues, ...recordIds].filter((value) => value !== id && text.includes(value));
    });
    expect(leakedValues).toEqual([]);
  });

  it("changes none of another member's data", async () => {
    await sendAsOtherMember(operation);

    expect(await dumpMemberRows(queryRows, owner)).toEqual(ownerRows);
  });
});

it.each(PRIVATE_OPERATIONS.filter(({ name }) => /^(GET|PATCH) .*\{id\}/.test(name)))(
  "$name returns 404 for another member's id",
  async (operation) => {
    const exchanges = await sendAsOtherMember(operation);

    expect(new Set(exchanges.map(({ response }) => response.status))).toEqual(new Set([404]));
  },
);

it.each(
  PRIVATE_OPERATIONS.filter((operation) =>
    listFields(operation).some(({ name }) => name === 'photoUrl'),
  ),
)("$name refuses another member's photoUrl", async (operation) => {
  const user = await createUser();
  const ownMeal = (await user.post('/meals', buildMeal())).body;
  const id = operation.method === 'PATCH' ? ownMeal.id : undefined;
  const fields = { photoUrl: owner.photoUrl, method: 'photo' };

  const { body } = await sendInput(user, operation, buildInput(operation, { id, fields }));

  expect(body.message).toMatch(/^Photo not found|^photoUrl: /);
});

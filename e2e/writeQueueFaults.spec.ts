import { integer, sample } from 'fast-check';
import { FAULT_NAMES, startFaultyPhone } from './support/faultyPhone';
import { createMember, getTimeDaysAgo } from './support/members';
import { expect, test } from './support/test';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const MEMBER_COUNT = 20;
const WRITES_PER_MEMBER = 50;
/** With this range of choices, each fault replaces one request in fifteen. */
const FAULT_CHOICE_COUNT = 15;

/** Each log carries one number, which every edit changes. */
const LOG_TYPES = [
  {
    path: '/weigh-ins',
    create: (actions, value) =>
      actions.createWeighIn({ weightKg: value, takenAt: getTimeDaysAgo(1) }),
    update: (actions, record, value) => actions.updateWeighIn(record, { weightKg: value }),
    delete: (actions, record) => actions.deleteWeighIn(record),
  },
  {
    path: '/meals',
    create: (actions, value) =>
      actions.createMeal({ eatenAt: getTimeDaysAgo(1), method: 'chat', items: buildItems(value) }),
    update: (actions, record, value) => actions.updateMeal(record, { items: buildItems(value) }),
    delete: (actions, record) => actions.deleteMeal(record),
  },
];

function buildItems(kcal) {
  return [{ name: 'Soup', portion: 'bowl', kcal }];
}

/** Returns a function that yields seeded integers from 0 to count - 1. */
function createRandomIndexSource(seed) {
  const values = sample(integer({ min: 0 }), { seed, numRuns: 50_000, unbiased: true });
  return (count) => values.pop() % count;
}

async function readStoredValues(member) {
  const pages = await Promise.all(LOG_TYPES.map(({ path }) => member.get(`${path}?limit=200`)));
  const records = pages.flatMap(({ body }) => body.items);
  return new Map(records.map((record) => [record.id, record.weightKg ?? record.totalKcal]));
}

/** Queues one random write and applies it to model. Returns false when the quota allows none. */
function queueRandomWrite({ actions, queue }, model, getRandomIndex) {
  const value = 50 + getRandomIndex(200);
  const log = model.logs[getRandomIndex(model.logs.length)];
  const operation = log
    ? ['create', 'create', 'update', 'update', 'delete'][getRandomIndex(5)]
    : 'create';

  if (operation === 'create') {
    const logType = LOG_TYPES[getRandomIndex(LOG_TYPES.length)];
    if (logType.create(actions, value).status === 'quota_exceeded') return false;
    const { record } = queue.getEntries().at(-1).write;
    model.logs.push({ logType, record });
    model.createdIds.push(record.id);
    model.values.set(record.id, value);
  } else if (operation === 'delete' && model.logs.length > 1) {
    log.logType.delete(actions, log.record);
    model.logs.splice(model.logs.indexOf(log), 1);
    model.values.delete(log.record.id);
  } else {
    log.logType.update(actions, log.record, value);
    model.values.set(log.record.id, value);
  }
  return true;
}

async function runRandomWrites(phone, model, getRandomIndex) {
  await phone.refreshQueries();
  let writeCount = 0;
  while (writeCount < WRITES_PER_MEMBER) {
    if (queueRandomWrite(phone, model, getRandomIndex)) writeCount++;
    if (getRandomIndex(10) === 0) phone.restartApp();
    if (getRandomIndex(2) === 0) await phone.connectOnce();
  }
  for (let attempt = 0; attempt < 200 && phone.queue.getEntries().length > 0; attempt++)
    await phone.connectOnce();
  phone.queue.stop();
}

test('1,000 writes under random faults are each applied and charged once', async () => {
  const getRandomIndex = createRandomIndexSource(SEED);
  const faultCounts = {};
  function chooseFault() {
    const faultName = FAULT_NAMES[getRandomIndex(FAULT_CHOICE_COUNT)];
    if (faultName) faultCounts[faultName] = (faultCounts[faultName] ?? 0) + 1;
    return faultName;
  }

  for (let index = 0; index < MEMBER_COUNT; index++) {
    const plan = index % 2 === 0 ? 'free' : 'pro';
    const member = await createMember({ plan });
    const phone = startFaultyPhone(member, chooseFault);
    const model = { logs: [], createdIds: [], values: await readStoredValues(member) };

    await runRandomWrites(phone, model, getRandomIndex);

    const chargedLogIds = plan === 'free' ? model.createdIds : [];
    expect(phone.queue.getEntries()).toEqual([]);
    expect(await readStoredValues(member)).toEqual(model.values);
    expect((await member.get('/quota')).body).toMatchObject({
      used: chargedLogIds.length,
      chargedLogIds,
    });
  }
  expect(Math.min(...FAULT_NAMES.map((name) => faultCounts[name]))).toBeGreaterThan(50);
});

import queueVersion1 from '../../test/fixtures/writeQueue.v1.json';
import { createMemoryStore } from '../../test/support/memoryStorage';
import { loadEntries } from './queueStorage';

function createStore(storedQueue) {
  const store = createMemoryStore();
  store.set('writeQueue', JSON.stringify(storedQueue));
  return store;
}

describe('loadEntries', () => {
  it('reads format version 1', () => {
    expect(loadEntries(createStore(queueVersion1))).toEqual(queueVersion1.entries);
  });

  it('refuses a later format instead of overwriting it', () => {
    const store = createStore({ formatVersion: 2, entries: [] });

    expect(() => loadEntries(store)).toThrow('formatVersion 2');
  });
});

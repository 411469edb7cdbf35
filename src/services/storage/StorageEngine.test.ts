import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage';
import { createStorageEngine } from './StorageEngine';

const MULTI_CHUNK_TEXT = 'a'.repeat(600_000);

function createEngine() {
  const storage = new FakeKeyValueStorage();
  return { storage, engine: createStorageEngine(storage) };
}

it('returns null for a key that was never written', async () => {
  expect(await createEngine().engine.getItem('key')).toBeNull();
});

it('writes the items of one tick in one call', async () => {
  const { storage, engine } = createEngine();

  await Promise.all([engine.setItem('first', '1'), engine.setItem('second', '2')]);

  expect(storage.writtenKeys).toEqual([['first', 'first.0', 'second', 'second.0']]);
});

it('keeps a surrogate pair whole at a chunk boundary', async () => {
  const { engine } = createEngine();
  const text = `a${'💡'.repeat(300_000)}`;

  await engine.setItem('key', text);

  expect((await engine.getItem('key')) === text).toBe(true);
});

it('removes surplus chunks after a shorter value is written', async () => {
  const { storage, engine } = createEngine();
  await engine.setItem('key', MULTI_CHUNK_TEXT);

  await engine.setItem('key', 'short');

  expect([...storage.rows.keys()]).toEqual(['key', 'key.0']);
});

it('reports success if only the removal of surplus chunks fails', async () => {
  const { storage, engine } = createEngine();
  await engine.setItem('key', MULTI_CHUNK_TEXT);
  jest.spyOn(storage, 'removeItems').mockRejectedValue(new Error('removeItems failed'));

  await engine.setItem('key', 'short');

  expect(await engine.getItem('key')).toBe('short');
});

it('rejects a value with a missing chunk', async () => {
  const { storage, engine } = createEngine();
  await engine.setItem('key', MULTI_CHUNK_TEXT);
  storage.rows.delete('key.1');

  await expect(engine.getItem('key')).rejects.toThrow('Chunk 1 of key is missing');
});

it('writes again after a failed write', async () => {
  const { storage, engine } = createEngine();
  storage.shouldFailWrites = true;
  await engine.setItem('key', 'first').catch(() => undefined);
  storage.shouldFailWrites = false;

  await engine.setItem('key', 'second');

  expect(await engine.getItem('key')).toBe('second');
});

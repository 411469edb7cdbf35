import type { KeyValueStorage } from '../AppServices';
import { splitIntoChunks } from './splitIntoChunks';

/** At most 768 KB as UTF-8. Android cannot read a row over 2 MB. */
const MAX_CHUNK_LENGTH = 256 * 1024;
const CHUNK_COUNT_PATTERN = /^\d{1,3}$/;

/** Stores text of any length. The `setItem` calls of one tick are written atomically. */
export interface StorageEngine {
  /** Returns null if `key` was never written, and rejects if a chunk is missing. */
  getItem(key: string): Promise<string | null>;
  /** Returns the chunks of `key` that still exist, for manual recovery. */
  getRawText(key: string): Promise<string>;
  setItem(key: string, text: string): Promise<void>;
  /** Settles as the write that holds the most recent `setItem` call does. */
  waitForWrite(): Promise<void>;
}

function getChunkKey(key: string, index: number): string {
  return `${key}.${index}`;
}

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
}

/** The row `key` holds the chunk count, and the rows `key.0`, `key.1`, … hold the text. */
export function createStorageEngine(storage: KeyValueStorage): StorageEngine {
  const storedChunkCounts = new Map<string, number>();
  const pendingTexts = new Map<string, string>();
  let lastWrite = Promise.resolve();

  async function readChunks(key: string): Promise<(string | null)[] | null> {
    const countText = (await storage.getItems([key]))[key] ?? null;
    if (countText === null) {
      return null;
    }
    if (!CHUNK_COUNT_PATTERN.test(countText)) {
      throw new Error(`The chunk count of ${key} is not an integer in 0..999`);
    }
    const chunkKeys = listChunkKeys(key, Number(countText));
    storedChunkCounts.set(key, chunkKeys.length);
    const chunksByKey = await storage.getItems(chunkKeys);
    return chunkKeys.map((chunkKey) => chunksByKey[chunkKey] ?? null);
  }

  async function removeSurplusChunks(key: string, chunkCount: number): Promise<void> {
    const surplusKeys = listChunkKeys(key, storedChunkCounts.get(key) ?? 0).slice(chunkCount);
    try {
      if (surplusKeys.length > 0) {
        await storage.removeItems(surplusKeys);
      }
      storedChunkCounts.set(key, chunkCount);
    } catch {
      // The data is saved. The old count stays, so the next write repeats the removal.
    }
  }

  async function writePendingTexts(): Promise<void> {
    const rows: Record<string, string> = {};
    const chunkCounts = new Map<string, number>();
    for (const [key, text] of pendingTexts) {
      const chunks = splitIntoChunks(text, MAX_CHUNK_LENGTH);
      chunkCounts.set(key, chunks.length);
      rows[key] = String(chunks.length);
      chunks.forEach((chunk, index) => {
        rows[getChunkKey(key, index)] = chunk;
      });
    }
    pendingTexts.clear();

    await storage.setItems(rows);
    for (const [key, chunkCount] of chunkCounts) {
      await removeSurplusChunks(key, chunkCount);
    }
  }

  return {
    async getItem(key) {
      const chunks = await readChunks(key);
      if (chunks?.includes(null)) {
        throw new Error(`Chunk ${chunks.indexOf(null)} of ${key} is missing`);
      }
      return chunks?.join('') ?? null;
    },
    async getRawText(key) {
      return (await readChunks(key))?.join('') ?? '';
    },
    setItem(key, text) {
      // Chaining keeps writes in order and batches on a microtask, which runs while timers are stopped.
      if (pendingTexts.size === 0) {
        lastWrite = lastWrite.then(writePendingTexts, writePendingTexts);
      }
      pendingTexts.set(key, text);
      return lastWrite;
    },
    waitForWrite: () => lastWrite,
  };
}

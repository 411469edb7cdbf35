import type { KeyValueStorage } from '../../src/services/AppServices';

const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

/** In-memory storage with Android's row limit and its UTF-8 encoding. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();
  /** The keys of each successful `setItems` call. */
  readonly writtenKeys: string[][] = [];
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Reads wait for this promise. */
  readDelay: Promise<void> = Promise.resolve();

  async getItems(keys: string[]): Promise<Record<string, string | null>> {
    await this.readDelay;
    if (this.shouldFailReads) {
      throw new Error('getItems failed because shouldFailReads is set');
    }
    return Object.fromEntries(keys.map((key) => [key, this.rows.get(key) ?? null]));
  }

  async setItems(items: Record<string, string>): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error('setItems failed because shouldFailWrites is set');
    }
    const rows = Object.entries(items).map(([key, text]) => [key, Buffer.from(text)] as const);
    if (rows.some(([, bytes]) => bytes.length > MAX_ROW_BYTE_COUNT)) {
      throw new RangeError(`A row exceeds ${MAX_ROW_BYTE_COUNT} bytes`);
    }
    rows.forEach(([key, bytes]) => this.rows.set(key, bytes.toString()));
    this.writtenKeys.push(Object.keys(items));
  }

  async removeItems(keys: string[]): Promise<void> {
    keys.forEach((key) => this.rows.delete(key));
  }
}

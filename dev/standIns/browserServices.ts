import { createStore, delMany, getMany, promisifyRequest } from 'idb-keyval';

import type {
  ClipboardService,
  HapticsService,
  KeyValueStorage,
  LocaleService,
} from '../../src/services/AppServices';

const HAPTIC_DURATION_MS = 10;
const USES_24_HOUR_CLOCK = !new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions().hour12;

const withStore = createStore('hooktile', 'rows');

/** IndexedDB, because localStorage holds only about 5 MB and has no transactions. */
export const indexedDbStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = await getMany<string | undefined>(keys, withStore);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  setItems: (items) =>
    withStore('readwrite', (store) => {
      Object.entries(items).forEach(([key, text]) => store.put(text, key));
      // An automatic commit needs the page to stay open, so an immediate reload would abort it.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),
  removeItems: (keys) => delMany(keys, withStore),
};

export const browserClipboardService: ClipboardService = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};

export const browserHapticsService: HapticsService = {
  triggerFeedback: () => navigator.vibrate?.(HAPTIC_DURATION_MS),
};

export const browserLocaleService: LocaleService = {
  getLanguageTag: () => navigator.language,
  uses24HourClock: () => USES_24_HOUR_CLOCK,
};

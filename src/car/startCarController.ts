import { lruMemoize } from '@reduxjs/toolkit';

import { createI18n, resolveLanguage } from '../localization/i18n';
import type { LocaleService } from '../services/AppServices';
import type { CarDisplay, CarPressEvent } from '../services/CarDisplay';
import type { AppStore } from '../store/createAppStore';
import { selectLoadStatus } from '../store/selectors';
import { sendButton } from '../store/sendButton';
import {
  buildCarSnapshot,
  selectSnapshotInputs,
  selectVisibleCarButtons,
} from './buildCarSnapshot';

interface CarControllerOptions {
  store: AppStore;
  carDisplay: CarDisplay;
  localeService: LocaleService;
}

/** Connects the car display to the store. It needs no mounted component and uses no timer. */
export function startCarController({
  store,
  carDisplay,
  localeService,
}: CarControllerOptions): void {
  const getI18n = lruMemoize(createI18n);
  let rowLimit: number | null = null;
  let publishedJson: string | null = null;
  let previousInputs: unknown[] = [];

  function publishSnapshot(): void {
    const state = store.getState();
    if (rowLimit === null || selectLoadStatus(state) === 'loading') {
      return;
    }
    const language = resolveLanguage(state.settings.language, localeService.getLanguageTag());
    const dateFormat = {
      t: getI18n(language).t,
      language,
      uses24HourClock: localeService.uses24HourClock(),
    };
    const snapshot = buildCarSnapshot(state, { rowLimit, now: new Date(), dateFormat });
    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) {
      publishedJson = json;
      carDisplay.setSnapshot(snapshot);
    }
  }

  function handleStoreChange(): void {
    const inputs = selectSnapshotInputs(store.getState());
    if (inputs.some((input, index) => input !== previousInputs[index])) {
      previousInputs = inputs;
      publishSnapshot();
    }
  }

  function handleConnectionChange(): void {
    rowLimit = carDisplay.getRowLimit();
    // The display clears its snapshot on each disconnection.
    publishedJson = null;
    publishSnapshot();
  }

  // A press is never queued: before the buttons are loaded it finds none, and is dropped.
  function handlePress(event: CarPressEvent): void {
    const buttons = rowLimit === null ? [] : selectVisibleCarButtons(store.getState(), rowLimit);
    if (buttons.some(({ id }) => id === event.buttonId)) {
      void store.dispatch(sendButton(event));
    }
  }

  carDisplay.addConnectionListener(handleConnectionChange);
  carDisplay.addPressListener(handlePress);
  store.subscribe(handleStoreChange);
  // The car may have connected before this code was loaded.
  handleConnectionChange();
}

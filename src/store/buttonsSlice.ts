import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ActionButton } from '../models/ActionButton';
import { convertTrustChange, type TrustChange } from '../models/certificateTrust';
import { getUrlOrigin } from '../models/httpUrl';
import type { LastResult } from '../models/LastResult';
import { assignPositions, insertAtIndex, moveToIndex } from '../models/ordering';

interface ButtonsState {
  /** In `position` order. */
  items: ActionButton[];
}

const initialState: ButtonsState = { items: [] };

/** Reading the draft instead would create a proxy for each button. */
function getItems(state: ButtonsState): ActionButton[] {
  return (original(state) ?? state).items;
}

const buttonsSlice = createSlice({
  name: 'buttons',
  initialState,
  reducers: {
    insertButtons(state, action: PayloadAction<{ index: number; buttons: ActionButton[] }>) {
      state.items = insertAtIndex(getItems(state), action.payload.index, action.payload.buttons);
    },
    replaceButton(
      state,
      action: PayloadAction<{ button: ActionButton; isResultOutdated: boolean }>,
    ) {
      const { button } = action.payload;
      state.items = getItems(state).map((item) => (item.id === button.id ? button : item));
    },
    deleteButton(state, action: PayloadAction<string>) {
      state.items = assignPositions(getItems(state).filter(({ id }) => id !== action.payload));
    },
    moveButton(state, action: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      state.items = moveToIndex(getItems(state), action.payload.fromIndex, action.payload.toIndex);
    },
    replaceAllButtons(
      state,
      action: PayloadAction<{ buttons: ActionButton[]; results: Record<string, LastResult> }>,
    ) {
      state.items = assignPositions(action.payload.buttons);
    },
    changeCertificateTrust(state, action: PayloadAction<TrustChange>) {
      const trustedCertificate = convertTrustChange(action.payload);
      state.items = getItems(state).map((item) =>
        getUrlOrigin(item.url) === action.payload.origin ? { ...item, trustedCertificate } : item,
      );
    },
  },
});

export const buttonsReducer = buttonsSlice.reducer;
export const {
  insertButtons,
  replaceButton,
  deleteButton,
  moveButton,
  replaceAllButtons,
  changeCertificateTrust,
} = buttonsSlice.actions;

import { v4 as createUuid } from 'uuid';

import type { ActionButton, ButtonFields } from '../models/ActionButton';
import { resolveTrustedCertificate, type TrustChange } from '../models/certificateTrust';
import { getUrlOrigin } from '../models/httpUrl';
import { createCopyLabel } from '../models/ordering';
import { hasSameRequest } from '../models/requestIdentity';
import {
  changeCertificateTrust,
  insertButtons,
  replaceAllButtons,
  replaceButton,
} from './buttonsSlice';
import { selectButton, selectButtons } from './selectors';
import type { AppThunk } from './types';

export function createActionButton(fields: ButtonFields): ActionButton {
  const now = new Date().toISOString();
  return { ...fields, id: createUuid(), position: 0, createdAt: now, updatedAt: now };
}

/** Updates the button with `buttonId`, or appends a new one if `buttonId` is undefined. */
export function saveButton({
  buttonId,
  fields,
  trustChange,
}: {
  buttonId: string | undefined;
  fields: ButtonFields;
  trustChange: TrustChange | null;
}): AppThunk {
  return (dispatch, getState) => {
    const buttons = selectButtons(getState());
    const savedButton = buttonId === undefined ? undefined : selectButton(getState(), buttonId);
    const { url } = fields;
    const trustedCertificate = resolveTrustedCertificate({
      url,
      trustChange,
      savedButton,
      buttons,
    });

    if (savedButton) {
      const updatedAt = new Date().toISOString();
      const button = { ...savedButton, ...fields, trustedCertificate, updatedAt };
      dispatch(replaceButton({ button, hasRequestChanged: !hasSameRequest(savedButton, button) }));
    } else {
      const button = createActionButton({ ...fields, trustedCertificate });
      dispatch(insertButtons({ index: buttons.length, buttons: [button] }));
    }
    if (trustChange?.origin === getUrlOrigin(url)) {
      dispatch(changeCertificateTrust(trustChange));
    }
  };
}

export function duplicateButton(buttonId: string, labelSuffix: string): AppThunk {
  return (dispatch, getState) => {
    const button = selectButton(getState(), buttonId);
    if (button) {
      const label = createCopyLabel(button.label, labelSuffix);
      const copy = createActionButton({ ...button, label });
      dispatch(insertButtons({ index: button.position + 1, buttons: [copy] }));
    }
  };
}

/** Also deletes cached export files, which hold the same secrets. Rejects if that fails. */
export function deleteAllButtons(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { fileService }) => {
    dispatch(replaceAllButtons({ buttons: [], results: {} }));
    return fileService.deleteCachedFiles();
  };
}

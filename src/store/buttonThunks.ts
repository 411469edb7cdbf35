import type { ButtonFields } from '../models/ActionButton';
import { resolveTrustedCertificate, type TrustChange } from '../models/certificateTrust';
import { createActionButton } from '../models/createActionButton';
import { getUrlOrigin } from '../models/httpUrl';
import { createCopyLabel } from '../models/ordering';
import { hasSameRequest, hasSameResponseChecks } from '../models/requestIdentity';
import {
  changeCertificateTrust,
  insertButtons,
  replaceAllButtons,
  replaceButton,
} from './buttonsSlice';
import { selectButton, selectButtons } from './selectors';
import type { AppThunk } from './types';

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
      const isResultOutdated =
        !hasSameRequest(savedButton, button) || !hasSameResponseChecks(savedButton, button);
      dispatch(replaceButton({ button, isResultOutdated }));
    } else {
      const button = createActionButton({ ...fields, trustedCertificate });
      dispatch(insertButtons({ index: buttons.length, buttons: [button] }));
    }
    // A removal always applies. New trust does not if the URL has since moved to another origin.
    if (
      trustChange &&
      (trustChange.sha256Fingerprint === null || trustChange.origin === getUrlOrigin(url))
    ) {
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

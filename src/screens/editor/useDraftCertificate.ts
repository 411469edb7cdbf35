import { useWatch } from 'react-hook-form';

import { useAppSelector } from '../../hooks/useAppStore';
import type { TrustedCertificate } from '../../models/ActionButton';
import { resolveTrustedCertificate, type TrustChange } from '../../models/certificateTrust';
import { selectButtons } from '../../store/selectors';
import { useDraftForm, useEditor } from './EditorContext';

/** The certificate that the draft would trust if it were saved now. */
export function useDraftCertificate(): {
  trustedCertificate: TrustedCertificate | null;
  changeTrust: (change: TrustChange) => void;
} {
  const { control, setValue } = useDraftForm();
  const { savedButton } = useEditor();
  const buttons = useAppSelector(selectButtons);
  const [url, trustChange] = useWatch({ control, name: ['url', 'trustChange'] });

  return {
    trustedCertificate: resolveTrustedCertificate({ url, trustChange, savedButton, buttons }),
    changeTrust: (change) => setValue('trustChange', change, { shouldDirty: true }),
  };
}

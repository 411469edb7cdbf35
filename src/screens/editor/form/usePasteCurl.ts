import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { BannerProps } from '../../../components/ui/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { formatCurlError, formatCurlNotice } from '../../../localization/formatCurlMessage';
import type { CurlNotice } from '../../../models/curl/CurlCommand';
import { parseCurlCommand } from '../../../models/curl/parseCurlCommand';
import {
  pasteIntoDraft,
  wouldOverwriteInput,
  type PastedRequest,
} from '../../../models/pasteIntoDraft';
import { useDraftForm } from '../EditorContext';

export function usePasteCurl() {
  const { t } = useTranslation();
  const { clipboardService, sender } = useServices();
  const form = useDraftForm();
  const [feedback, setFeedback] = useState<BannerProps | null>(null);
  const [unconfirmedPaste, setUnconfirmedPaste] = useState<PastedRequest | null>(null);

  function showFeedback(banner: BannerProps) {
    setFeedback(banner);
    AccessibilityInfo.announceForAccessibility(
      [banner.title, ...(banner.messages ?? [])].join(' '),
    );
  }

  function showError(message: string) {
    showFeedback({
      icon: 'alert-circle',
      colorKey: 'red',
      title: t('curl.errorTitle'),
      messages: [message],
    });
  }

  function showNotices(notices: CurlNotice[]) {
    const messages = notices.map((notice) =>
      formatCurlNotice(t, notice, sender.supportsCertificateTrust),
    );
    showFeedback(
      messages.length > 0
        ? { icon: 'information', colorKey: 'amber', title: t('curl.noticeTitle'), messages }
        : { icon: 'check-circle', colorKey: 'green', title: t('curl.pasted') },
    );
  }

  function applyPaste(pasted: PastedRequest) {
    form.reset(pasteIntoDraft(form.getValues(), pasted), { keepDefaultValues: true });
    if (pasted.kind === 'request') {
      showNotices(pasted.notices);
    }
  }

  async function pasteClipboard() {
    Keyboard.dismiss();
    setFeedback(null);
    const text = await clipboardService.readText().catch(() => null);
    if (text === null) {
      showError(t('curl.clipboardUnreadable'));
      return;
    }
    const parsed = parseCurlCommand(text);
    if (parsed.kind === 'error') {
      showError(formatCurlError(t, parsed.error));
    } else if (wouldOverwriteInput(form.getValues(), parsed)) {
      setUnconfirmedPaste(parsed);
    } else {
      applyPaste(parsed);
    }
  }

  const confirmation = unconfirmedPaste && {
    isUrlOnly: unconfirmedPaste.kind === 'url',
    onConfirm: () => applyPaste(unconfirmedPaste),
    onClose: () => setUnconfirmedPaste(null),
  };

  return { pasteClipboard, feedback, dismissFeedback: () => setFeedback(null), confirmation };
}

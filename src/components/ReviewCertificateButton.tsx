import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrustedCertificate } from '../models/ActionButton';
import type { TrustChange } from '../models/certificateTrust';
import type { LastResult } from '../models/LastResult';
import { ReviewCertificateSheet } from './ReviewCertificateSheet';
import { PillButton } from './ui/PillButton';

interface ReviewCertificateButtonProps {
  result: LastResult;
  trustedCertificate: TrustedCertificate | null;
  onTrust: (change: TrustChange) => void;
}

/** Renders nothing unless `result` holds a certificate that is still untrusted. */
export function ReviewCertificateButton({
  result: { untrustedCertificate: certificate },
  trustedCertificate,
  onTrust,
}: ReviewCertificateButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!certificate || certificate.sha256Fingerprint === trustedCertificate?.sha256Fingerprint) {
    return null;
  }

  return (
    <>
      <PillButton
        variant="outlined"
        icon="certificate-outline"
        label={t('certificate.review')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReviewCertificateSheet
          certificate={certificate}
          onTrust={onTrust}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

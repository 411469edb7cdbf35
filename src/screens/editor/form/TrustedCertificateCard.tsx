import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useServices } from '../../../contexts/ServicesContext';
import { getUrlHost } from '../../../models/httpUrl';
import { useDraftCertificate } from '../useDraftCertificate';
import { TrustedCertificateSheet } from './TrustedCertificateSheet';

/** Renders nothing unless the draft trusts a certificate. */
export function TrustedCertificateCard() {
  const { t } = useTranslation();
  const { sender } = useServices();
  const { trustedCertificate, changeTrust } = useDraftCertificate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!trustedCertificate || !sender.supportsCertificateTrust) {
    return null;
  }

  const { origin } = trustedCertificate;
  return (
    <>
      <Card>
        <ListRow
          icon="certificate-outline"
          iconColor="green"
          title={t('certificate.trusted')}
          subtitle={getUrlHost(origin)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <TrustedCertificateSheet
          certificate={trustedCertificate}
          onRemove={() => changeTrust({ origin, sha256Fingerprint: null })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

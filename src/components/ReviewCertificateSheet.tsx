import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../hooks/useDateFormat';
import { formatLongDate } from '../localization/formatDate';
import type { TrustChange } from '../models/certificateTrust';
import { getUrlHost } from '../models/httpUrl';
import type { UntrustedCertificate } from '../models/LastResult';
import { FingerprintBox } from './FingerprintBox';
import { AppText } from './ui/AppText';
import { BottomSheet } from './ui/BottomSheet';
import { Card } from './ui/Card';
import { DetailRow } from './ui/DetailRow';
import { IconCircle } from './ui/IconCircle';
import { PillButton } from './ui/PillButton';
import { TextButton } from './ui/TextButton';
import { useOverlay } from './ui/useOverlay';

interface ReviewCertificateSheetProps {
  certificate: UntrustedCertificate;
  onTrust: (change: TrustChange) => void;
  onClose: () => void;
}

export function ReviewCertificateSheet({
  certificate,
  onTrust,
  onClose,
}: ReviewCertificateSheetProps) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const controller = useOverlay(onClose);
  const { origin, sha256Fingerprint, subject, expiresAt, hasChanged } = certificate;

  return (
    <BottomSheet
      controller={controller}
      title={t(hasChanged ? 'certificate.changedTitle' : 'certificate.review')}
      illustration={
        <IconCircle iconKey="certificate-outline" colorKey={hasChanged ? 'red' : 'amber'} />
      }
    >
      <AppText color="secondaryText">
        {t(hasChanged ? 'certificate.changedMessage' : 'certificate.reviewMessage')}
      </AppText>
      <Card>
        <DetailRow name={t('certificate.host')} value={getUrlHost(origin)} />
        <DetailRow name={t('certificate.subject')} value={subject} />
        <DetailRow name={t('certificate.expiry')} value={formatLongDate(expiresAt, dateFormat)} />
      </Card>
      <FingerprintBox sha256Fingerprint={sha256Fingerprint} />
      <PillButton
        label={t('certificate.trust')}
        onPress={() => controller.closeOverlay(() => onTrust({ origin, sha256Fingerprint }))}
      />
      <TextButton label={t('common.cancel')} onPress={() => controller.closeOverlay()} />
    </BottomSheet>
  );
}

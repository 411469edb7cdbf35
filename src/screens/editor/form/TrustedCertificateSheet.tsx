import { useTranslation } from 'react-i18next';

import { FingerprintBox } from '../../../components/FingerprintBox';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { IconCircle } from '../../../components/ui/IconCircle';
import { PillButton } from '../../../components/ui/PillButton';
import { TextButton } from '../../../components/ui/TextButton';
import { useOverlay } from '../../../components/ui/useOverlay';
import type { TrustedCertificate } from '../../../models/ActionButton';
import { getUrlHost } from '../../../models/httpUrl';

interface TrustedCertificateSheetProps {
  certificate: TrustedCertificate;
  onRemove: () => void;
  onClose: () => void;
}

export function TrustedCertificateSheet({
  certificate,
  onRemove,
  onClose,
}: TrustedCertificateSheetProps) {
  const { t } = useTranslation();
  const controller = useOverlay(onClose);
  return (
    <BottomSheet
      controller={controller}
      title={t('certificate.trusted')}
      subtitle={getUrlHost(certificate.origin)}
      illustration={<IconCircle iconKey="certificate-outline" colorKey="green" />}
    >
      <AppText color="secondaryText">{t('certificate.trustedMessage')}</AppText>
      <FingerprintBox sha256Fingerprint={certificate.sha256Fingerprint} />
      <PillButton
        variant="outlined"
        isDestructive
        label={t('certificate.remove')}
        onPress={() => controller.closeOverlay(onRemove)}
      />
      <TextButton label={t('common.close')} onPress={() => controller.closeOverlay()} />
    </BottomSheet>
  );
}

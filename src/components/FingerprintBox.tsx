import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFingerprint } from '../models/certificateTrust';
import { commonStyles } from '../styles/commonStyles';
import { CodeBox } from './ui/CodeBox';
import { FieldLabel } from './ui/FieldLabel';

export function FingerprintBox({ sha256Fingerprint }: { sha256Fingerprint: string }) {
  const { t } = useTranslation();
  return (
    <View style={commonStyles.group}>
      <FieldLabel variant="sectionTitle" text={t('certificate.fingerprint')} />
      <CodeBox text={formatFingerprint(sha256Fingerprint)} />
    </View>
  );
}

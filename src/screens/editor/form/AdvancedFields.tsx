import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useEditorNavigation } from '../../../navigation/routes';
import { DraftField } from '../DraftField';
import { useDraftForm } from '../EditorContext';
import { BodyField } from './BodyField';
import { DraftSwitch } from './DraftSwitch';
import { HeadersField } from './HeadersField';
import { TrustedCertificateCard } from './TrustedCertificateCard';

const TIMEOUT_INPUT_WIDTH = 120;

function formatResponseSummary(t: TFunction, path: string, expectedText: string): string {
  if (path.trim()) {
    return t('response.summary.value', { path: path.trim() });
  }
  return t(expectedText.trim() ? 'response.summary.check' : 'response.summary.none');
}

export function AdvancedFields() {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const { control } = useDraftForm();
  const [method, authType, path, expectedText] = useWatch({
    control,
    name: ['method', 'auth.type', 'responseValuePath', 'expectedResponseText'],
  });

  return (
    <>
      <HeadersField />
      <BodyField />
      <DraftField
        name="timeoutSec"
        label={t('editor.timeout')}
        inputMode="numeric"
        style={styles.timeoutInput}
      />
      <Card>
        <DraftSwitch name="showInCar" icon="car-outline" title={t('editor.showInCar')} />
        <DraftSwitch
          name="confirmBeforeSend"
          icon="shield-check-outline"
          title={t('editor.confirmBeforeSend')}
        />
      </Card>
      <Card>
        <ListRow
          icon="key-outline"
          title={t('auth.title')}
          value={t(`auth.type.${authType}`)}
          onPress={() => navigation.navigate('Authentication')}
        />
        {method !== 'HEAD' && (
          <ListRow
            icon="text-search"
            title={t('response.title')}
            value={formatResponseSummary(t, path, expectedText)}
            onPress={() => navigation.navigate('Response')}
          />
        )}
        <DraftSwitch
          name="followRedirects"
          icon="arrow-u-right-top"
          title={t('editor.followRedirects')}
        />
      </Card>
      <TrustedCertificateCard />
    </>
  );
}

const styles = StyleSheet.create({
  timeoutInput: { width: TIMEOUT_INPUT_WIDTH },
});

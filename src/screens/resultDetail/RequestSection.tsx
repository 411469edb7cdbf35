import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MethodBadge } from '../../components/MethodBadge';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FieldLabel } from '../../components/ui/FieldLabel';
import type { ActionButton } from '../../models/ActionButton';
import { maskUrlSecrets } from '../../models/secrets';
import { commonStyles } from '../../styles/commonStyles';
import { spacingScale } from '../../styles/tokens';

interface RequestSectionProps {
  button: ActionButton;
  redirectUrl: string | null | undefined;
}

export function RequestSection({ button, redirectUrl }: RequestSectionProps) {
  const { t } = useTranslation();
  return (
    <View style={commonStyles.group}>
      <FieldLabel variant="sectionTitle" text={t('details.request')} />
      <Card>
        <View style={[styles.row, styles.requestLine]}>
          <MethodBadge method={button.method} />
          <AppText selectable variant="code" style={commonStyles.fill}>
            {maskUrlSecrets(button.url)}
          </AppText>
        </View>
        {redirectUrl ? (
          <View style={styles.row}>
            <AppText variant="subtext" color="secondaryText">
              {t('result.redirectTarget')}
            </AppText>
            <AppText selectable variant="code">
              {redirectUrl}
            </AppText>
          </View>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacingScale.lg },
  requestLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacingScale.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import licenses from '../../assets/licenses.json';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CenteredMessage } from '../../components/ui/CenteredMessage';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../styles/commonStyles';
import { spacingScale } from '../../styles/tokens';

const PRIVACY_STATEMENTS = [
  { key: 'collection', icon: 'eye-off-outline' },
  { key: 'storage', icon: 'cellphone-lock' },
  { key: 'traffic', icon: 'send-lock-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} onBack={() => navigation.goBack()} />
      <ScreenContent hasBottomInset>
        <View style={styles.identity}>
          <CenteredMessage
            illustration={<AppLogo isLarge />}
            title={t('common.appName')}
            message={t('about.version', { version })}
          />
        </View>
        <View style={commonStyles.group}>
          <FieldLabel variant="sectionTitle" text={t('about.privacy')} />
          <Card>
            {PRIVACY_STATEMENTS.map(({ key, icon }) => (
              <View key={key} style={styles.statement}>
                <Icon name={icon} color="green" />
                <AppText style={commonStyles.fill}>{t(`about.privacyStatement.${key}`)}</AppText>
              </View>
            ))}
          </Card>
        </View>
        <View style={commonStyles.group}>
          <FieldLabel variant="sectionTitle" text={t('about.licenses')} />
          <Card>
            {licenses.components.map(({ name, license }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={license}
                onPress={() => navigation.navigate('License', { name })}
              />
            ))}
          </Card>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: spacingScale.sm },
  statement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '../../components/StorageNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { COLOR_SCHEME_SETTINGS, LANGUAGE_SETTINGS } from '../../models/Settings';
import { useRootNavigation } from '../../navigation/routes';
import { updateSettings } from '../../store/settingsSlice';
import { commonStyles } from '../../styles/commonStyles';
import { iconSize, spacingScale } from '../../styles/tokens';
import { DefaultTimeoutRow } from './DefaultTimeoutRow';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { OptionRow } from './OptionRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const colorScheme = useAppSelector((state) => state.settings.colorScheme);
  const language = useAppSelector((state) => state.settings.language);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScreenContent>
        <StorageNotice />
        <View style={commonStyles.group}>
          <FieldLabel variant="sectionTitle" text={t('settings.backup')} />
          <Card>
            <ExportRow />
            <ImportRow />
          </Card>
        </View>
        <View style={commonStyles.group}>
          <FieldLabel variant="sectionTitle" text={t('settings.general')} />
          <Card>
            <DefaultTimeoutRow />
            <OptionRow
              icon="theme-light-dark"
              title={t('settings.theme')}
              options={COLOR_SCHEME_SETTINGS}
              selectedOption={colorScheme}
              formatOption={(option) => t(`settings.themeOption.${option}`)}
              onSelect={(option) => dispatch(updateSettings({ colorScheme: option }))}
            />
            <OptionRow
              icon="translate"
              title={t('settings.language')}
              options={LANGUAGE_SETTINGS}
              selectedOption={language}
              formatOption={(option) => t(`settings.languageOption.${option}`)}
              onSelect={(option) => dispatch(updateSettings({ language: option }))}
            />
            <ListRow
              icon="information-outline"
              iconColor="blue"
              title={t('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </View>
        <Card>
          <DeleteAllRow />
        </Card>
        <View style={styles.privacyNote}>
          <Icon name="lock-outline" color="secondaryText" size={iconSize.sm} />
          <AppText variant="subtext" color="secondaryText" style={commonStyles.shrink}>
            {t('settings.privacyNote')}
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
});

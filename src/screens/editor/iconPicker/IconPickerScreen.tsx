import { useCallback, useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchBox } from '../../../components/ui/SearchBox';
import type { IconName } from '../../../models/icons';
import { useEditorNavigation } from '../../../navigation/routes';
import { spacingScale } from '../../../styles/tokens';
import { useDraftForm } from '../EditorContext';
import { ColorSwatches } from './ColorSwatches';
import { IconGrid } from './IconGrid';

export function IconPickerScreen() {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const { control, setValue } = useDraftForm();
  const [iconKey, colorKey] = useWatch({ control, name: ['iconKey', 'colorKey'] });
  const [query, setQuery] = useState('');
  // The grid renders after the typed character, so that it never delays typing.
  const deferredQuery = useDeferredValue(query);

  const selectIcon = useCallback(
    (name: IconName) => {
      setValue('iconKey', name, { shouldDirty: true });
      navigation.popTo('Form');
    },
    [navigation, setValue],
  );

  return (
    <Screen>
      <ScreenHeader title={t('iconPicker.title')} onBack={() => navigation.popTo('Form')} />
      <View style={styles.controls}>
        <SearchBox label={t('iconPicker.search')} query={query} onChangeQuery={setQuery} />
        <ColorSwatches
          selectedKey={colorKey}
          onSelect={(key) => setValue('colorKey', key, { shouldDirty: true })}
        />
      </View>
      <IconGrid
        query={deferredQuery}
        selectedKey={iconKey}
        colorKey={colorKey}
        onSelect={selectIcon}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
});

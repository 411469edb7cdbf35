import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/ui/PillButton';
import { Screen } from '../../../components/ui/Screen';
import { ScreenContent } from '../../../components/ui/ScreenContent';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { TapShield } from '../../../components/ui/TapShield';
import { useEditorNavigation } from '../../../navigation/routes';
import { DraftField } from '../DraftField';
import { useDraftForm, useEditor } from '../EditorContext';
import { TestBar } from '../testBar/TestBar';
import { useRevealError } from '../useRevealError';
import { AdvancedFields } from './AdvancedFields';
import { AdvancedToggle } from './AdvancedToggle';
import { IconRow } from './IconRow';
import { MethodField } from './MethodField';
import { UrlField } from './UrlField';

export function FormScreen() {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const isFocused = useIsFocused();
  const { handleSubmit } = useDraftForm();
  const { savedButton, saveAndClose, isAdvancedOpen } = useEditor();
  const revealFirstError = useRevealError();

  return (
    <Screen>
      <ScreenHeader
        title={t(savedButton ? 'editor.editTitle' : 'editor.newTitle')}
        onCancel={() => navigation.goBack()}
      >
        <PillButton
          isCompact
          label={t('common.save')}
          onPress={() => handleSubmit(saveAndClose, revealFirstError)()}
        />
      </ScreenHeader>
      <ScreenContent>
        <IconRow />
        <DraftField
          name="label"
          nextName="url"
          label={t('editor.label')}
          placeholder={t('editor.labelPlaceholder')}
          autoFocus={!savedButton}
        />
        <UrlField />
        <MethodField />
        <AdvancedToggle />
        {isAdvancedOpen && <AdvancedFields />}
      </ScreenContent>
      <TestBar />
      {isFocused && <TapShield />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/ui/PillButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useEditorNavigation } from '../../navigation/routes';
import { TestBar } from './testBar/TestBar';

interface EditorPageProps {
  title: string;
  children: ReactNode;
}

/** A screen that opens from a row under Advanced. Its changes apply to the draft at once. */
export function EditorPage({ title, children }: EditorPageProps) {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();

  function showForm() {
    navigation.popTo('Form');
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={showForm}>
        <PillButton isCompact label={t('common.done')} onPress={showForm} />
      </ScreenHeader>
      <ScreenContent>{children}</ScreenContent>
      <TestBar />
    </Screen>
  );
}

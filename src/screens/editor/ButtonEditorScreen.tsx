import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/ui/Dialog';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { createDefaultFields, type ButtonFields } from '../../models/ActionButton';
import type { EditorParamList, RootScreenProps } from '../../navigation/routes';
import { saveButton } from '../../store/buttonThunks';
import { selectButton, selectDefaultTimeoutSec } from '../../store/selectors';
import { AuthenticationScreen } from './AuthenticationScreen';
import { EditorContext, type DraftFieldName } from './EditorContext';
import { FormScreen } from './form/FormScreen';
import { IconPickerScreen } from './iconPicker/IconPickerScreen';
import { ResponseScreen } from './ResponseScreen';
import { useTestRun } from './testBar/useTestRun';
import { useButtonForm } from './useButtonForm';

const Stack = createNativeStackNavigator<EditorParamList>();

/** Owns the draft. Its nested screens edit that one draft, and only Save stores it. */
export function ButtonEditorScreen({ navigation, route }: RootScreenProps<'ButtonEditor'>) {
  const { buttonId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultTimeoutSec = useAppSelector(selectDefaultTimeoutSec);
  const savedButton = useAppSelector((state) =>
    buttonId ? selectButton(state, buttonId) : undefined,
  );
  const form = useButtonForm(savedButton ?? createDefaultFields(defaultTimeoutSec));
  const testRun = useTestRun();
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const [focusTarget, setFocusTarget] = useState<DraftFieldName | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function saveAndClose(fields: ButtonFields) {
    // A second tap on Save during the closing transition must not add a second button.
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      dispatch(saveButton({ buttonId, fields, trustChange: form.getValues('trustChange') }));
      navigation.goBack();
    }
  }

  const editorState = {
    savedButton,
    saveAndClose,
    isAdvancedOpen,
    setIsAdvancedOpen,
    focusTarget,
    setFocusTarget,
    testRun,
  };
  return (
    <FormProvider {...form}>
      <EditorContext value={editorState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Form" component={FormScreen} />
          <Stack.Screen name="IconPicker" component={IconPickerScreen} />
          <Stack.Screen name="Authentication" component={AuthenticationScreen} />
          <Stack.Screen name="Response" component={ResponseScreen} />
        </Stack.Navigator>
      </EditorContext>
      {blockedAction && (
        <Dialog
          iconKey="pencil-off-outline"
          colorKey="amber"
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          actions={[
            { label: t('editor.keepEditing') },
            {
              label: t('editor.discard'),
              onPress: () => navigation.dispatch(blockedAction),
              isDestructive: true,
            },
          ]}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormProvider>
  );
}

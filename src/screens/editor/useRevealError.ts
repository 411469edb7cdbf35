import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { formatValidationError } from '../../localization/formatValidationError';
import type { ValidationCode } from '../../models/buttonSchema';
import { useEditorNavigation, type EditorParamList } from '../../navigation/routes';
import { useDraftForm, useEditor, type DraftFieldName } from './EditorContext';

interface FieldLocation {
  name: DraftFieldName;
  screen: keyof EditorParamList;
  isAdvanced: boolean;
}

/** In the order on screen. */
function listFieldLocations(headerCount: number): FieldLocation[] {
  const headerNames = Array.from({ length: headerCount }, (_, index) => [
    `headers.${index}.name` as const,
    `headers.${index}.value` as const,
  ]).flat();

  function locateFields(
    names: DraftFieldName[],
    screen: FieldLocation['screen'],
    isAdvanced: boolean,
  ) {
    return names.map((name) => ({ name, screen, isAdvanced }));
  }

  return [
    ...locateFields(['label', 'url'], 'Form', false),
    ...locateFields([...headerNames, 'body', 'timeoutSec'], 'Form', true),
    ...locateFields(['auth.username', 'auth.password', 'auth.token'], 'Authentication', true),
    ...locateFields(['responseValuePath', 'expectedResponseText'], 'Response', true),
  ];
}

/** Returns a function that shows and focuses the first invalid field. */
export function useRevealError(): () => void {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const form = useDraftForm();
  const { setIsAdvancedOpen, setFocusTarget } = useEditor();

  return function revealFirstError() {
    const location = listFieldLocations(form.getValues('headers').length).find(
      ({ name }) => form.getFieldState(name).invalid,
    );
    if (!location) {
      return;
    }
    if (location.isAdvanced) {
      setIsAdvancedOpen(true);
    }
    navigation.navigate(location.screen, undefined, { pop: true });
    setFocusTarget(location.name);
    const code = form.getFieldState(location.name).error?.message as ValidationCode;
    AccessibilityInfo.announceForAccessibility(formatValidationError(t, code));
  };
}

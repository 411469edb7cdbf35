import { useFormContext, type FieldPath } from 'react-hook-form';

import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { ActionButton, ButtonFields } from '../../models/ActionButton';
import type { ButtonDraft } from '../../models/buttonDraft';
import type { TestRun } from './testBar/useTestRun';

export type DraftFieldName = FieldPath<ButtonDraft>;

/** The state that the editor's screens share, apart from the form values. */
interface EditorState {
  /** Undefined for a new button. */
  savedButton: ActionButton | undefined;
  saveAndClose: (fields: ButtonFields) => void;
  isAdvancedOpen: boolean;
  setIsAdvancedOpen: (isOpen: boolean) => void;
  /** The field that takes the focus as soon as it is on screen. */
  focusTarget: DraftFieldName | null;
  setFocusTarget: (name: DraftFieldName | null) => void;
  testRun: TestRun;
}

export const [EditorContext, useEditor] = createRequiredContext<EditorState>('EditorContext');

export function useDraftForm() {
  return useFormContext<ButtonDraft, unknown, ButtonFields>();
}

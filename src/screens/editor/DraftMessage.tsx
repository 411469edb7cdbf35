import { get, useFormState, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '../../components/ui/FieldMessage';
import { formatValidationError } from '../../localization/formatValidationError';
import type { ValidationCode } from '../../models/buttonSchema';
import type { DraftFieldName } from './EditorContext';

interface DraftMessageProps {
  name: DraftFieldName;
  hint?: string;
}

export function DraftMessage({ name, hint }: DraftMessageProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ name });
  const error: FieldError | undefined = get(errors, name);
  const code = error?.message as ValidationCode | undefined;
  return <FieldMessage error={code && formatValidationError(t, code)} hint={hint} />;
}

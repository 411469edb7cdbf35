import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldLabel } from '../../components/ui/FieldLabel';
import { commonStyles } from '../../styles/commonStyles';
import { DraftInput, type DraftInputProps } from './DraftInput';
import { DraftMessage } from './DraftMessage';

export interface DraftFieldProps extends DraftInputProps {
  hint?: string;
  labelAction?: ReactNode;
}

/** A labelled text input with its hint or error. */
export function DraftField({ hint, labelAction, ...inputProps }: DraftFieldProps) {
  return (
    <View style={commonStyles.group}>
      <FieldLabel text={inputProps.label} action={labelAction} />
      <DraftInput {...inputProps} />
      <DraftMessage name={inputProps.name} hint={hint} />
    </View>
  );
}

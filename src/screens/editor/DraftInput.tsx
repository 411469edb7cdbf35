import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { InputBox, type InputBoxProps } from '../../components/ui/InputBox';
import { useScrollToView } from '../../components/ui/ScreenContent';
import { useEditor, type DraftFieldName } from './EditorContext';

export interface DraftInputProps extends InputBoxProps {
  name: DraftFieldName;
  /** The field that the return key moves to. */
  nextName?: DraftFieldName;
}

/** A text input that is bound to one field of the draft. */
export function DraftInput({ name, nextName, ...inputProps }: DraftInputProps) {
  const { field, fieldState } = useController({ name });
  const { focusTarget, setFocusTarget } = useEditor();
  const isScreenFocused = useIsFocused();
  const scrollToView = useScrollToView();
  const isInvalid = fieldState.invalid;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (focusTarget !== name || !isScreenFocused) {
      return undefined;
    }
    // Android runs a focus or scroll command before it mounts the views of the same frame.
    const frameId = requestAnimationFrame(() => {
      inputRef.current?.focus();
      // Focus shows only the caret, which can leave the error below a tall field off screen.
      if (isInvalid && inputRef.current) {
        scrollToView(inputRef.current);
      }
      setFocusTarget(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [focusTarget, name, isScreenFocused, isInvalid, scrollToView, setFocusTarget]);

  const nextFieldProps: Partial<InputBoxProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocusTarget(nextName),
  };

  return (
    <InputBox
      enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
      {...nextFieldProps}
      {...inputProps}
      ref={inputRef}
      value={field.value}
      onChangeText={field.onChange}
      isInvalid={isInvalid}
    />
  );
}

import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icons';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, iconSize, spacingScale, textStyles } from '../../styles/tokens';
import { Icon } from './Icon';

const MULTILINE_MIN_HEIGHT = 116;
const MULTILINE_MAX_HEIGHT = 240;

const CODE_INPUT_PROPS: TextInputProps = {
  // The only iOS keyboard that types straight quotes and plain dashes.
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : undefined,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
  /** Uses the monospaced font and turns off the keyboard's corrections. */
  isCode?: boolean;
  isInvalid?: boolean;
  leadingIcon?: IconName;
  trailingAction?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InputBox({
  label,
  isCode,
  isInvalid,
  leadingIcon,
  trailingAction,
  style,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = isInvalid ? colors.red : colors.blue;

  return (
    <View
      style={[
        styles.box,
        (isFocused || isInvalid) && { borderColor: activeColor },
        isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
        style,
      ]}
    >
      {leadingIcon && (
        <View style={styles.leadingIcon}>
          <Icon name={leadingIcon} color="secondaryText" size={iconSize.md} />
        </View>
      )}
      <TextInput
        {...(isCode && CODE_INPUT_PROPS)}
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.blue}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isCode ? styles.codeText : styles.plainText,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {trailingAction}
    </View>
  );
}

// No line height: on iOS it shifts the text of a single-line input off centre.
const { lineHeight: plainLineHeight, ...plainText } = textStyles.paragraph;
const { lineHeight: codeLineHeight, ...codeText } = textStyles.code;

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: elementSize.border,
    borderColor: colors.inputOutline,
    borderRadius: cornerRadius.input,
    backgroundColor: colors.inputFill,
  },
  leadingIcon: { marginLeft: spacingScale.md, marginRight: -spacingScale.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: elementSize.touchTarget,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    color: colors.text,
  },
  plainText,
  codeText,
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    paddingVertical: spacingScale.md,
    lineHeight: codeLineHeight,
    verticalAlign: 'top',
  },
}));

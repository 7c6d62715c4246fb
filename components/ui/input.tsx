import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { Text, textStyles } from './text';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputFrame({
  isFocused,
  isInvalid,
  style,
  ...props
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.destructive : validBorderColor;
  return (
    <View
      style={[
        styles.frame,
        (isFocused || isInvalid) && styles.emphasizedFrame,
        { borderColor, backgroundColor: colors.card },
        style,
      ]}
      {...props}
    />
  );
}

export interface InputProps extends TextInputProps {
  'aria-label': string;
  variant?: 'input' | 'title' | 'metric';
  isInvalid?: boolean;
  /** A unit symbol. It makes the input numeric. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: ViewProps['style'];
  ref?: Ref<TextInput>;
}

// returnKeyType adds a Done key above the iOS decimal pad, which has none of its own.
const NUMERIC_PROPS: TextInputProps = { inputMode: 'decimal', returnKeyType: 'done' };

export function Input({
  variant = 'input',
  isInvalid,
  unit,
  leading,
  trailing,
  frameStyle,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={frameStyle}>
      {leading}
      <TextInput
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.primary}
        autoComplete="off"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyles[variant],
          styles.input,
          leading ? styles.inputAfterLeading : null,
          unit ? styles.inputBeforeUnit : null,
          props.multiline ? styles.multilineInput : styles.singleLineInput,
          { color: colors.foreground },
          style,
        ]}
        {...(unit ? NUMERIC_PROPS : null)}
        {...props}
      />
      {unit && (
        <Text variant="bodyStrong" color="mutedForeground" style={styles.unit}>
          {unit}
        </Text>
      )}
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    padding: 1,
  },
  emphasizedFrame: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: 6,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputAfterLeading: { paddingLeft: 8 },
  inputBeforeUnit: { paddingRight: 4 },
  // iOS shifts the text of a single-line input that has a line height.
  singleLineInput: { lineHeight: undefined },
  multilineInput: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: 10 },
});

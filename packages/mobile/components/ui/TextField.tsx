import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  layout,
  maxFontScales,
  radius,
  spacing,
  typography,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'children'> {
  prefix?: string;
  suffix?: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  style,
  prefix,
  suffix,
  variant = 'body',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const sheet = useBottomSheetInternal(true);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = typography[variant];
  const validBorder = isFocused ? colors.primary : colors.border;

  return (
    <Field label={label} optional={optional} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : validBorder },
        ]}
      >
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScales.regular}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryGraphic}
          onFocus={(event) => {
            // A sheet rises above the keyboard only once it knows which of its inputs has focus.
            const { target } = event.nativeEvent;
            sheet?.animatedKeyboardState.set({ ...sheet.animatedKeyboardState.get(), target });
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  // The box's border is the focus indicator, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName, Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'secondary' | 'tinted' | 'outline' | 'text' | 'hero' | 'heroFilled';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Sets `label` in the figure font. */
  figure?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Set on toggle buttons, such as a reply. */
  selected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

function getButtonColors(variant: ButtonVariant, tone: Tone): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    filled: { content: 'onFill', background: tone },
    secondary: { content: tone, background: 'inset' },
    tinted: { content: tone, background: `${tone}Tint` },
    outline: { content: tone, border: tone },
    text: { content: tone },
    hero: { content: 'onHero', background: 'heroInset' },
    heroFilled: { content: 'hero', background: 'onHero' },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  icon,
  figure = false,
  loading = false,
  disabled = false,
  selected,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border } = getButtonColors(variant, tone);
  const wordVariant = size === 'large' ? 'bodyBold' : 'labelBold';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      accessibilityState={{ selected }}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && [styles.outline, { borderColor: colors[border] }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!loading && icon && <Icon name={icon} color={content} />}
      <Text
        variant={figure ? 'figure' : wordVariant}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: layout.controlHeight, paddingHorizontal: spacing.lg },
  small: { minHeight: layout.touchTarget, paddingHorizontal: spacing.md },
  outline: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});

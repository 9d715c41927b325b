import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { typography, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const LARGE_FONT_SIZE = 24;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

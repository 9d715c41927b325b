import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { maxFontScales, typography, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Grows less with the system's text size. */
  compact?: boolean;
}

const LARGE_FONT_SIZE = 24;

/** False for a subtree whose text ignores the system's text size. */
export const FontScalingContext = createContext(true);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  compact = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const allowFontScaling = useContext(FontScalingContext);
  const font = typography[variant];
  const maxScale = compact ? maxFontScales.compact : maxFontScales.regular;

  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? maxFontScales.large : maxScale}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

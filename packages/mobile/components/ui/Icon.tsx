import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { IconSet } from '../../constants/fonts';
import type { IconName } from '../../constants/icons';
import { iconSizes } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes | number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <IconSet
      aria-hidden
      name={name}
      size={typeof size === 'number' ? size : iconSizes[size]}
      color={colors[color]}
    />
  );
}

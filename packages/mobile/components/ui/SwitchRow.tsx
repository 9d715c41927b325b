import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  padded?: boolean;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.borderStrong, true: colors.primaryGraphic }}
          thumbColor={colors.thumb}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}

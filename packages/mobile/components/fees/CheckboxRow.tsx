import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CheckboxRowProps {
  label: string;
  value: string;
  checked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ label, value, checked, onToggle }: CheckboxRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.row}>
      <Icon
        name={checked ? 'checkboxOn' : 'checkboxOff'}
        size="lg"
        color={checked ? 'primary' : 'neutralGraphic'}
      />
      <Text style={styles.label}>{label}</Text>
      <Text variant="figure">{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  label: { flex: 1 },
});

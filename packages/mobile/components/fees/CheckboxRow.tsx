import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CheckboxRowProps {
  checked: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  onToggle: () => void;
  children: ReactNode;
}

export function CheckboxRow({
  checked,
  disabled,
  accessibilityLabel,
  onToggle,
  children,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkboxOn' : 'checkboxOff'}
        size="lg"
        color={checked ? 'primary' : 'neutralGraphic'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.rowHeight, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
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
  accessibilityLabel?: string;
}

export function SwitchRow({
  value,
  onChange,
  padded = true,
  disabled,
  ...row
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, padded && styles.padded]}>
      {/* Enlarges the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <ListRow {...row} padded={false} />
      </Pressable>
      <Switch
        aria-label={row.accessibilityLabel ?? row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.borderStrong, true: colors.primaryGraphic }}
        thumbColor={colors.thumb}
        ios_backgroundColor={colors.borderStrong}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  switch: { alignSelf: 'center' },
});

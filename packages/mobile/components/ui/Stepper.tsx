import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

/** A row with `label` on the left and the value between two buttons on the right. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text variant="labelBold" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="subtract"
        label={t('common.decrease', { label })}
        color="neutral"
        background="neutralTint"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="figureLarge" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        color="primary"
        background="primaryTint"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: layout.touchTarget },
});

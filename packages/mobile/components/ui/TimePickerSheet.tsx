import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatTime } from '../../utils/formatDate';
import { Button } from './Button';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, '0'));

interface TimeUnitGridProps {
  unit: 'hour' | 'minute';
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function TimeUnitGrid({ unit, options, value, onChange }: TimeUnitGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Field label={t(`common.time.${unit}`)}>
      <View role="radiogroup" aria-label={t(`common.time.${unit}`)} style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={option === value}
              aria-label={t(`common.time.${unit}Option`, { value: Number(option) })}
              onPress={() => onChange(option)}
              style={[
                styles.option,
                { backgroundColor: colors[option === value ? 'primary' : 'inset'] },
              ]}
            >
              <Text variant="figure" color={option === value ? 'onFill' : 'text'}>
                {unit === 'hour' ? Number(option) : option}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Field>
  );
}

interface TimePickerSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
  /** Called by the Done button in place of `onClose`. */
  onDone?: () => void;
}

export function TimePickerSheet({
  value,
  onChange,
  onDone,
  ...sheet
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const hour = value.slice(0, 2);
  const minute = value.slice(3, 5);

  return (
    <Sheet
      {...sheet}
      footer={<Button label={t('common.done')} onPress={onDone ?? sheet.onClose} />}
    >
      <Text variant="figureHero" color="primary" align="center">
        {formatTime(value)}
      </Text>
      <TimeUnitGrid
        unit="hour"
        options={HOURS}
        value={hour}
        onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
      />
      <TimeUnitGrid
        unit="minute"
        options={MINUTES}
        value={minute}
        onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  // Rounded down: six cells of exactly one sixth can exceed the row and wrap.
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, padding: spacing.xxs },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    borderRadius: radius.md,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends Omit<FieldProps, 'children'> {
  /** The chosen value as text, or null while nothing is chosen. */
  value: string | null;
  onPress: () => void;
  icon?: IconName;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ value, onPress, icon, ...field }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = value ?? t('common.select');

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: colors[field.error ? 'danger' : 'border'] },
        ]}
      >
        {icon && <Icon name={icon} color="primary" />}
        <Text color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {text}
        </Text>
        <Icon name="expand" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  value: { flex: 1 },
});

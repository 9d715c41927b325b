import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, optional, hint, error, style, children }: FieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="labelBold" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" color="textSecondary">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="captionBold" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../utils/formatDate';
import { Text } from '../ui/Text';

interface DateTileProps {
  /** `YYYY-MM-DD`. */
  date: string;
}

export function DateTile({ date }: DateTileProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();

  return (
    <View
      accessible
      aria-label={formatDate(date, language)}
      style={[styles.tile, { backgroundColor: colors.primaryWash }]}
    >
      <Text variant="captionBold" color="primary" compact>
        {formatDate(date, language, 'weekday')}
      </Text>
      <Text variant="figureLarge" color="primary" compact>
        {formatDate(date, language, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: 46,
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.md,
  },
});

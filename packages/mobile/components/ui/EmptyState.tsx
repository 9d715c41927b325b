import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
}

interface EmptyStateProps {
  /** An `Illustration`; a state inside a card uses `icon` instead. */
  illustration?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Its line breaks are chosen for the default text size, and dropped for large text. */
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  illustration,
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      <View style={styles.block}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textSecondary" align="center">
            {isLargeText ? message.replaceAll('\n', '') : message}
          </Text>
        )}
      </View>
      {action && (
        <View style={styles.block}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  block: { width: '100%', maxWidth: 320, gap: spacing.sm },
});

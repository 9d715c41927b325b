import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Colours the icon; `danger` also colours the title. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Must not be a control when `onPress` is set: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  checked?: boolean;
  /** False inside a padded card or sheet. */
  padded?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  checked,
  hasChevron = onPress !== undefined && checked === undefined,
  padded = true,
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const style = [styles.row, padded && styles.padded];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text variant="bodyBold" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {checked !== undefined && (
        <Icon
          name={checked ? 'radioOn' : 'radioOff'}
          size="lg"
          color={checked ? 'primary' : 'neutralGraphic'}
        />
      )}
      {hasChevron && <Icon name="forward" color="neutralGraphic" />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.rowHeight,
    paddingVertical: spacing.sm,
  },
  padded: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { layout, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="label"
      color="textSecondary"
      numberOfLines={isLargeText ? 2 : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const style = [styles.row, padded && styles.padded];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text
            variant="bodyBold"
            color={tone === 'danger' ? 'danger' : 'text'}
            numberOfLines={isLargeText ? 4 : 2}
          >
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
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import type { BoardPlayer } from '../../utils/boardView';
import { formatTime } from '../../utils/formatDate';
import { Avatar } from '../avatar/Avatar';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const AVATAR_SIZE = 36;
const TOGGLE_WIDTH = 50;

export type AvailabilityKind = 'late' | 'early' | 'break';

interface AvailabilityRowProps {
  player: BoardPlayer;
  onToggle: (kind: AvailabilityKind) => void;
}

export function AvailabilityRow({ player, onToggle }: AvailabilityRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { arrivalTime, departureTime, displayName } = player;
  const toggles = [
    { kind: 'late', isOn: arrivalTime !== null, time: arrivalTime },
    { kind: 'early', isOn: departureTime !== null, time: departureTime },
    { kind: 'break', isOn: player.isOnBreak, time: null },
  ] as const;

  return (
    <Row gap="xs" wrap={isLargeText}>
      <Row style={isLargeText ? styles.fullWidth : styles.fill}>
        <Avatar avatar={player.avatar} displayName={displayName} size={AVATAR_SIZE} />
        <Text variant="labelBold" numberOfLines={2} style={styles.fill}>
          {displayName}
        </Text>
      </Row>
      {toggles.map(({ kind, isOn, time }) => {
        const kindLabel = t(`board.availability.${kind}`);
        const color = isOn ? 'onFill' : 'textSecondary';
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={isOn}
            aria-label={[displayName, kindLabel, time]
              .filter(Boolean)
              .join(t('board.listSeparator'))}
            onPress={() => onToggle(kind)}
            style={[
              styles.toggle,
              isLargeText && styles.fill,
              { backgroundColor: colors[isOn ? 'primary' : 'inset'] },
            ]}
          >
            <Icon name={kind} size="sm" color={color} />
            <Text variant={time ? 'figureSmall' : 'captionBold'} color={color}>
              {time ? formatTime(time) : kindLabel}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOGGLE_WIDTH,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
});

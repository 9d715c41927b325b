import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { layout, radius, shadows, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useTitleText } from '../../hooks/useTitleText';
import type { UnavailablePlayer } from '../../utils/board';
import type { BoardPlayer } from '../../utils/boardView';
import { Avatar } from '../avatar/Avatar';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { formatUnavailability } from './boardText';

const AVATAR_SIZES = { court: 36, resting: 30 } as const;
const BORDER_WIDTH = 2.5;

export interface PlayerChipProps {
  player: BoardPlayer;
  variant: 'court' | 'resting';
  isOwn?: boolean;
  isSelected?: boolean;
  unavailabilityReason?: UnavailablePlayer['reason'];
}

export function PlayerChip({
  player,
  variant,
  isOwn = false,
  isSelected = false,
  unavailabilityReason,
}: PlayerChipProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { getTitleName } = useTitleText();
  const isOnCourt = variant === 'court';
  const isFlagged = isOnCourt && unavailabilityReason !== undefined;
  const isAway = !isOnCourt && unavailabilityReason !== undefined;
  // Half a court is too narrow for an avatar beside large text.
  const hasAvatar = !isOnCourt || !isLargeText;
  const titleName = isOnCourt && player.titleKey !== null ? getTitleName(player.titleKey) : null;

  function getBackgroundColor(): ColorName {
    if (isSelected) return 'warningTint';
    return isAway ? 'page' : 'card';
  }

  function getBorderColor(): ColorName {
    if (isSelected) return 'selection';
    if (isFlagged) return 'dangerGraphic';
    return isOnCourt ? 'card' : 'borderStrong';
  }

  function getDetailColor(): ColorName {
    if (isFlagged) return 'danger';
    return isSelected ? 'warning' : 'textSecondary';
  }

  function formatDetail(): string {
    if (unavailabilityReason) return formatUnavailability(t, player, unavailabilityReason);
    const gameCount = t('board.gameCount', { count: player.gameCount });
    return isOnCourt && player.rating !== null ? `${player.rating} · ${gameCount}` : gameCount;
  }

  return (
    <View
      style={[
        styles.chip,
        isOnCourt ? styles.onCourt : !isSelected && styles.resting,
        isAway && styles.away,
        !hasAvatar && styles.withoutAvatar,
        {
          backgroundColor: colors[getBackgroundColor()],
          borderColor: colors[getBorderColor()],
        },
      ]}
    >
      {hasAvatar && (
        <Avatar
          avatar={player.avatar}
          displayName={player.displayName}
          size={AVATAR_SIZES[variant]}
        />
      )}
      <View style={styles.texts}>
        <Text
          variant="labelBold"
          color={isOwn ? 'primary' : 'text'}
          numberOfLines={isOnCourt ? 2 : 1}
        >
          {player.displayName}
        </Text>
        <Text
          variant={isFlagged ? 'captionBold' : 'caption'}
          color={getDetailColor()}
          numberOfLines={isLargeText ? 2 : 1}
          adjustsFontSizeToFit
          compact
        >
          {formatDetail()}
        </Text>
      </View>
      {titleName !== null && <Pill label={titleName} tone="warning" style={styles.title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    // A full radius would cut into the second line of text.
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
  },
  onCourt: {
    minHeight: layout.controlHeight,
    boxShadow: shadows.raised,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  // The padding makes up for the thinner border, so that selecting a chip moves nothing.
  resting: {
    borderWidth: 1,
    paddingVertical: BORDER_WIDTH - 1,
    paddingLeft: spacing.xs + BORDER_WIDTH - 1,
    paddingRight: spacing.sm + BORDER_WIDTH - 1,
  },
  withoutAvatar: { paddingLeft: spacing.sm },
  away: { borderStyle: 'dashed' },
  texts: { flexShrink: 1 },
  title: {
    position: 'absolute',
    // Anchored by its lower edge, so that larger text grows away from the name.
    bottom: '100%',
    marginBottom: -6,
    right: 0,
    maxWidth: '70%',
    minHeight: 0,
    paddingHorizontal: 6,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RosterEntry } from '../../hooks/useSessionRoster';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../avatar/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AttendeeTileProps {
  entry: RosterEntry;
  isViewer: boolean;
  onPress?: () => void;
}

export function AttendeeTile({
  entry: { player },
  isViewer,
  onPress,
}: AttendeeTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isVisitor = player.role === 'visitor';
  const label = `${player.displayName}, ${t('session.states.attending')}`;

  const content = (
    <>
      <Avatar
        avatar={player.avatar}
        displayName={player.displayName}
        size={46}
        ringColor={isViewer ? colors.primaryGraphic : undefined}
      />
      <Text variant="caption" align="center" numberOfLines={2} style={styles.name}>
        {player.displayName}
      </Text>
      {isVisitor && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('session.visitor')}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 1 },
  name: { alignSelf: 'stretch', paddingTop: spacing.xxs },
});

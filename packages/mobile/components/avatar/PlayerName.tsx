import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import type { TextVariant } from '../../constants/theme';
import { useTitleText } from '../../hooks/useTitleText';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PlayerNameProps {
  player: { displayName: string; titleKey: string | null };
  variant?: TextVariant;
  color?: ColorName;
}

export function PlayerName({ player, variant = 'bodyBold', color }: PlayerNameProps): ReactElement {
  const { getTitleName } = useTitleText();
  const titleName = player.titleKey === null ? null : getTitleName(player.titleKey);

  return (
    <Row style={styles.shrinkable}>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.shrinkable}>
        {player.displayName}
      </Text>
      {titleName !== null && <Pill label={titleName} tone="warning" style={styles.title} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  title: { maxWidth: '60%' },
});

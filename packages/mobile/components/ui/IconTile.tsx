import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { medals, type TitleKey } from '../../constants/medals';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';

interface MedalProps {
  /** Null draws the medal of a hidden title. */
  titleKey: TitleKey | null;
  size: number;
  isLocked?: boolean;
}

const EMBLEM_SCALE = 0.46;

export function Medal({ titleKey, size, isLocked = false }: MedalProps): ReactElement {
  const { colors } = useTheme();
  const design = titleKey && medals[titleKey];
  const fill = colors[design && !isLocked ? design.color : 'medalLocked'];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={fill} opacity={0.24} />
        <Circle cx={50} cy={50} r={43} fill={fill} />
        <Path d="M19.6 80.4A43 43 0 0 1 80.4 19.6Z" fill={colors.onMedal} opacity={0.1} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.emblem]}>
        <Icon name={design?.icon ?? 'unknown'} size={size * EMBLEM_SCALE} color="onMedal" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});

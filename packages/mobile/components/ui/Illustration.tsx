import type { ReactElement } from 'react';

import { DARK_SCENE_PALETTE, LIGHT_SCENE_PALETTE } from '../../constants/artwork/sceneProps';
import {
  drawScene,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type SceneName,
} from '../../constants/artwork/scenes';
import { useTheme } from '../../hooks/useTheme';
import { VectorArt } from './VectorArt';

interface IllustrationProps {
  name: SceneName;
  width?: number;
}

export function Illustration({ name, width = SCENE_WIDTH }: IllustrationProps): ReactElement {
  const { isDark } = useTheme();

  return (
    <VectorArt
      shapes={drawScene(name, isDark ? DARK_SCENE_PALETTE : LIGHT_SCENE_PALETTE)}
      width={width}
      height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
    />
  );
}

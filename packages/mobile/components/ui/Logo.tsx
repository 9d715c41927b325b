import type { ReactElement } from 'react';

import { drawLogo } from '../../constants/artwork/shuttle';
import { VectorArt } from './VectorArt';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return <VectorArt shapes={drawLogo()} width={size} />;
}

import type { ReactElement } from 'react';

import { drawShuttle } from '../../constants/artwork/shuttle';
import { VectorArt } from './VectorArt';

interface ShuttleMarkProps {
  size: number;
  color: string;
}

export function ShuttleMark({ size, color }: ShuttleMarkProps): ReactElement {
  return <VectorArt shapes={drawShuttle(color)} width={size} />;
}

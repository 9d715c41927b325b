import type { ReactElement } from 'react';

import { ScreenBody } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

/** A screen whose children scroll. */
export function Screen({ onRefresh, children, ...frame }: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <ScreenBody onRefresh={onRefresh}>{children}</ScreenBody>
    </ScreenFrame>
  );
}

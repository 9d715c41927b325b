import type { ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';

export function EditorSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={320} />
      <Skeleton shape="card" height={200} />
    </>
  );
}

import type { ReactElement } from 'react';

import { layout } from '../../constants/theme';
import { MonthGridSkeleton } from '../calendar/MonthGridSkeleton';
import { Card } from '../ui/Card';
import { Skeleton, TileRowSkeleton } from '../ui/Skeleton';

interface EditorSkeletonProps {
  /** False for a template, which has a name instead. */
  hasDates?: boolean;
}

function FieldRowSkeleton({ fieldCount }: { fieldCount: number }): ReactElement {
  return (
    <>
      <Skeleton width={64} height={14} />
      <TileRowSkeleton tileCount={fieldCount} height={layout.controlHeight} />
    </>
  );
}

export function EditorSkeleton({ hasDates = true }: EditorSkeletonProps): ReactElement {
  return (
    <>
      {hasDates ? (
        <MonthGridSkeleton />
      ) : (
        <Card>
          <FieldRowSkeleton fieldCount={1} />
        </Card>
      )}
      <Card>
        <FieldRowSkeleton fieldCount={2} />
        <FieldRowSkeleton fieldCount={1} />
      </Card>
    </>
  );
}

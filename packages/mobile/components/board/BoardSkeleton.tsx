import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { BoardGrid } from './BoardGrid';

export function BoardSkeleton(): ReactElement {
  const courts = [1, 2].map((number) => (
    <Card key={number} style={styles.court}>
      <Skeleton width={96} height={18} />
      <Skeleton shape="card" height={156} />
      <Skeleton height={10} />
    </Card>
  ));

  return (
    <>
      <BoardGrid cells={courts} />
      <Skeleton width={72} height={18} />
      <Row>
        {[1, 2, 3].map((number) => (
          <Skeleton key={number} shape="card" width={88} height={44} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  court: { padding: spacing.md },
});

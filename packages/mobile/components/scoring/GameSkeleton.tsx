import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../../constants/theme';
import { TEAMS } from '../../utils/score';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';

export function GameSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Row justify="space-between">
          <Skeleton width={48} height={18} />
          <Skeleton width={48} height={18} />
        </Row>
        <Skeleton height={10} />
      </Card>
      <Row gap="md">
        {TEAMS.map((team) => (
          <Card key={team} style={styles.team}>
            <Row>
              <Skeleton shape="circle" height={54} />
              <Skeleton shape="circle" height={54} />
            </Row>
            <Skeleton width="70%" height={14} />
            <Skeleton width={72} height={64} />
            <Skeleton shape="card" height={layout.controlHeight} />
          </Card>
        ))}
      </Row>
      <Skeleton width={140} height={18} />
      <Skeleton shape="card" height={196} />
    </>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, alignItems: 'center' },
});

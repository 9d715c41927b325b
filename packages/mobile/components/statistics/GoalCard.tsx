import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { GoalForm } from './GoalForm';

interface GoalCardProps {
  clubId: string;
  statistics: Schemas['PlayerStatistics'];
}

export function GoalCard({ clubId, statistics }: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  const { goal } = statistics;
  const title = t('statistics.goal.title', {
    month: formatDate(statistics.month, language, 'yearMonth'),
  });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="goal" />
        <Text role="heading" variant="bodyBold" style={styles.fill}>
          {title}
        </Text>
        {goal && (
          <IconButton
            icon="edit"
            color="textSecondary"
            label={t('statistics.goal.change')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {goal ? (
        <GoalProgress goal={goal} />
      ) : (
        <>
          <Text variant="label" color="textSecondary">
            {t('statistics.goal.prompt')}
          </Text>
          <Button
            label={t('statistics.goal.set')}
            variant="tinted"
            onPress={() => setIsEditing(true)}
          />
        </>
      )}
      <Sheet visible={isEditing} onClose={() => setIsEditing(false)} title={title}>
        <GoalForm
          clubId={clubId}
          goal={goal}
          rating={statistics.rating?.rating}
          onSaved={() => setIsEditing(false)}
        />
      </Sheet>
    </Card>
  );
}

interface GoalProgressProps {
  goal: Schemas['MonthlyGoal'];
}

function GoalProgress({ goal }: GoalProgressProps): ReactElement {
  const { t } = useTranslation();
  const metric = t(`statistics.goal.metrics.${goal.metric}`);
  const remaining = goal.target - goal.current;

  return (
    <Column gap="sm">
      <Row>
        <Row align="baseline" wrap style={styles.fill}>
          <Text variant="labelBold">{metric}</Text>
          <Text variant="figureDisplay">{goal.current}</Text>
          <Text variant="figure" color="textSecondary">{`/ ${goal.target}`}</Text>
        </Row>
        {remaining > 0 ? (
          <Pill label={t('statistics.goal.remaining', { remaining })} />
        ) : (
          <Pill label={t('statistics.goal.achieved')} tone="success" icon="party" />
        )}
      </Row>
      <ProgressBar progress={goal.progress} label={metric} height={8} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

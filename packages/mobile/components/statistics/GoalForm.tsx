import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveMonthlyGoal } from '../../hooks/useStatistics';
import type { Schemas } from '../../services/api/types';
import { createIntegerRules, showFormError } from '../../utils/form';
import { parseInteger } from '../../utils/text';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

type GoalMetric = Schemas['GoalMetric'];

interface GoalFormProps {
  clubId: string;
  goal: Schemas['MonthlyGoal'] | null;
  /** Undefined when the club hides ratings, which removes the rating goal. */
  rating: number | undefined;
  onSaved: () => void;
}

const MAX_TARGET = 9999;
const SUGGESTED_GAME_COUNT = 20;
const SUGGESTED_WIN_COUNT = 10;
const SUGGESTED_RATING_GAIN = 50;

export function GoalForm({ clubId, goal, rating, onSaved }: GoalFormProps): ReactElement {
  const { t } = useTranslation();
  const saveGoal = useSaveMonthlyGoal(clubId);
  const form = useForm<{ metric: GoalMetric; target: string }>({
    defaultValues: {
      metric: goal?.metric ?? 'games',
      target: String(goal?.target ?? SUGGESTED_GAME_COUNT),
    },
  });
  const metric = useWatch({ control: form.control, name: 'metric' });

  const metrics: GoalMetric[] =
    rating === undefined ? ['games', 'wins'] : ['games', 'wins', 'rating'];
  const suggestedTargets = {
    games: SUGGESTED_GAME_COUNT,
    wins: SUGGESTED_WIN_COUNT,
    rating: (rating ?? 0) + SUGGESTED_RATING_GAIN,
  };

  // A rating that is already reached is no goal.
  const minTarget = metric === 'rating' ? (rating ?? 0) + 1 : 1;

  function submitGoal(request: Schemas['MonthlyGoalRequest'] | null): void {
    saveGoal.mutate(request, {
      onSuccess: onSaved,
      onError: (error) => showFormError(form, error),
    });
  }

  const handleSave = form.handleSubmit((values) =>
    submitGoal({ metric: values.metric, target: parseInteger(values.target) ?? 0 }),
  );

  return (
    <>
      <SegmentedControl
        label={t('statistics.goal.metricLabel')}
        options={metrics.map((value) => ({ value, label: t(`statistics.goal.metrics.${value}`) }))}
        value={metric}
        onChange={(value) => form.reset({ metric: value, target: String(suggestedTargets[value]) })}
      />
      <FormTextField
        control={form.control}
        name="target"
        rules={createIntegerRules({ min: minTarget, max: MAX_TARGET, required: true })}
        label={t('statistics.goal.target')}
        hint={t(`statistics.goal.hints.${metric}`, { rating })}
        inputMode="numeric"
      />
      <Button
        label={t('common.save')}
        loading={saveGoal.isPending}
        onPress={() => void handleSave()}
      />
      {goal && (
        <Button
          label={t('statistics.goal.remove')}
          variant="text"
          tone="danger"
          disabled={saveGoal.isPending}
          onPress={() => submitGoal(null)}
        />
      )}
    </>
  );
}

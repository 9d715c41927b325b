import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PeriodStepperProps {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({
  label,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row justify="space-between">
      <IconButton
        icon="back"
        label={t('reports.period.previous')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-live="polite" variant="subheading" compact>
        {label}
      </Text>
      <IconButton
        icon="forward"
        label={t('reports.period.next')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { describePeriod, PERIOD_UNITS, shiftPeriod, type Period } from '../../utils/period';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { PeriodStepper } from './PeriodStepper';

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isBounded = value.unit !== 'all';

  return (
    <Column gap="xs">
      <SegmentedControl
        role="radio"
        label={t('reports.period.title')}
        options={PERIOD_UNITS.map((unit) => ({
          value: unit,
          label: t(`reports.period.units.${unit}`),
        }))}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      <PeriodStepper
        label={describePeriod(value, language)}
        hasPrevious={isBounded}
        hasNext={isBounded}
        onStep={(direction) => onChange(shiftPeriod(value, direction))}
      />
    </Column>
  );
}

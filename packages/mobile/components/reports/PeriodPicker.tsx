import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportPeriod } from '../../hooks/useReportPeriod';
import { PERIOD_UNITS, shiftPeriod } from '../../utils/period';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { PeriodStepper } from './PeriodStepper';

interface PeriodPickerProps {
  period: ReportPeriod;
  /** Allows periods after the current one. */
  allowsFuture?: boolean;
}

export function PeriodPicker({ period, allowsFuture = false }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = period;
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
        onChange={(unit) => setValue({ ...value, unit })}
      />
      <PeriodStepper
        label={period.label}
        hasPrevious={isBounded}
        hasNext={isBounded && (allowsFuture || period.hasEnded)}
        onStep={(direction) => setValue(shiftPeriod(value, direction))}
      />
    </Column>
  );
}

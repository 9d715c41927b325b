import { useState } from 'react';

import { getMonth } from '../utils/calendar';
import { describePeriod, getDateRange, type DateRange, type Period } from '../utils/period';
import { useClubTime } from './useClubTime';
import { useLanguage } from './useLanguage';

export interface ReportPeriod {
  value: Period;
  label: string;
  range: DateRange;
  /** True when the period's last day has passed in the club's time zone. */
  hasEnded: boolean;
  setValue: (period: Period) => void;
}

/** The period that a report shows. It starts as the club's current month. */
export function useReportPeriod(clubId: string): ReportPeriod {
  const language = useLanguage();
  const today = useClubTime(clubId).date;
  const [value, setValue] = useState<Period>({ unit: 'month', month: getMonth(today) });
  const range = getDateRange(value);

  return {
    value,
    label: describePeriod(value, language),
    range,
    hasEnded: range.to !== undefined && range.to < today,
    setValue,
  };
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubTime } from '../../hooks/useClubTime';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpcomingSessions } from '../../hooks/useSessionLists';
import { getMonth } from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { hasLoadFailed } from '../../utils/queryStatus';
import type { DayMark } from '../calendar/DayCell';
import { MonthGrid } from '../calendar/MonthGrid';
import { Field } from '../ui/Field';
import { QueryFallback } from '../ui/QueryState';

interface DatesFieldProps {
  clubId: string;
  /** In ascending order. */
  dates: string[];
  onDatePress: (date: string) => void;
  hint?: string;
  error?: string;
}

/** Marks the dates on which the club already has a session, so that none is published twice. */
export function DatesField({
  clubId,
  dates,
  onDatePress,
  hint,
  error,
}: DatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useClubTime(clubId).date;
  const [month, setMonth] = useState(getMonth(dates[0] ?? today));
  const sessionsQuery = useUpcomingSessions();

  const mark: DayMark = {
    key: 'session',
    icon: 'dot',
    color: 'neutralGraphic',
    label: t('session.editor.hasSession'),
  };
  const marksByDate = new Map(
    (sessionsQuery.data ?? [])
      .filter((session) => session.clubId === clubId && session.status === 'open')
      .map((session) => [session.date, [mark]]),
  );
  const hintLines = [dates.map((date) => formatDate(date, language)).join(' / '), hint];

  return (
    <Field
      label={t('session.fields.date')}
      hint={hintLines.filter(Boolean).join('\n')}
      error={error}
    >
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        today={today}
        selectedDates={dates}
        onDatePress={onDatePress}
        marksByDate={marksByDate}
      />
      {hasLoadFailed(sessionsQuery) && <QueryFallback query={sessionsQuery} inline />}
    </Field>
  );
}

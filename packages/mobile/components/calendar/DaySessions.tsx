import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { SessionSummary } from '../../hooks/useSessionLists';
import { findHolidayName } from '../../utils/calendar';
import { formatDate } from '../../utils/formatDate';
import { DateTile } from '../session/DateTile';
import { NewSessionButton } from '../session/NewSessionButton';
import { SessionRow } from '../session/SessionRow';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface DaySessionsProps {
  date: string;
  sessions: SessionSummary[];
}

export function DaySessions({ date, sessions }: DaySessionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const holidayName = findHolidayName(date, language);
  const dayName = formatDate(date, language);

  return (
    <>
      {holidayName !== undefined && (
        <Text variant="labelBold" color="sunday">{`${dayName} · ${holidayName}`}</Text>
      )}
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} title={session.clubName} />
        ))}
        {sessions.length === 0 && (
          <ListRow
            leading={<DateTile date={date} />}
            title={t('home.calendar.noSessions')}
            subtitle={dayName}
          />
        )}
      </ListCard>
      <NewSessionButton
        date={date}
        label={t('home.calendar.createOnDate', { date: dayName })}
        variant="tinted"
      />
    </>
  );
}

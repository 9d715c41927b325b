import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { layout } from '../../constants/theme';
import { useCalendarFeed } from '../../hooks/useCalendarFeed';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { CalendarSubscription } from './CalendarSubscription';

export function CalendarSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const query = useCalendarFeed();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="calendarSync"
        title={t('home.feed.title')}
        value={query.data?.createdAt ? t('home.feed.active') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('home.feed.title')}
        subtitle={t('home.feed.description')}
      >
        <QueryState
          inline
          query={query}
          skeleton={<Skeleton shape="card" height={layout.controlHeight} />}
        >
          {({ createdAt }) => <CalendarSubscription createdAt={createdAt} />}
        </QueryState>
      </Sheet>
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../hooks/useInbox';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ListCardItem } from '../ui/ListCard';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  const items = inbox.data;

  if (!items?.length) {
    return (
      <Screen title={t('notifications.title')} onRefresh={inbox.refetch}>
        {items ? (
          <EmptyState
            illustration={<Illustration name="inbox" />}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => router.push('/settings'),
            }}
          />
        ) : (
          <QueryFallback query={inbox} />
        )}
      </Screen>
    );
  }

  return (
    <ScreenFrame title={t('notifications.title')}>
      <ScreenList
        data={items}
        keyExtractor={(item) => String(item.id)}
        onRefresh={inbox.refetch}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <InboxRow item={item} />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}

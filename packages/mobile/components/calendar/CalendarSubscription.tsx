import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIssueCalendarFeed, useRevokeCalendarFeed } from '../../hooks/useCalendarFeed';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../utils/formatDate';
import { showErrorToast, showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CalendarSubscriptionProps {
  /** When the current address was issued, or null without one. */
  createdAt: string | null;
}

export function CalendarSubscription({ createdAt }: CalendarSubscriptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const issue = useIssueCalendarFeed();
  const revoke = useRevokeCalendarFeed();

  if (issue.data) return <IssuedAddress url={issue.data.url} />;
  return (
    <Column gap="sm">
      {createdAt !== null && (
        <Banner
          tone="primary"
          icon="calendarCheck"
          message={t('home.feed.activeSince', { date: formatDate(createdAt, language, 'full') })}
          detail={t('home.feed.replaceWarning')}
        />
      )}
      <Button
        label={t(createdAt === null ? 'home.feed.issue' : 'home.feed.reissue')}
        variant={createdAt === null ? 'filled' : 'secondary'}
        icon="link"
        loading={issue.isPending}
        onPress={() => issue.mutate(undefined, { onError: showErrorToast })}
      />
      {createdAt !== null && (
        <Button
          label={t('home.feed.revoke')}
          variant="text"
          tone="danger"
          loading={revoke.isPending}
          onPress={() =>
            revoke.mutate(undefined, {
              onSuccess: () => showToast(t('home.feed.revoked')),
              onError: showErrorToast,
            })
          }
        />
      )}
    </Column>
  );
}

function IssuedAddress({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();

  function openCalendarApp(): void {
    // The `webcal` scheme subscribes, where `https` would import the events once.
    openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast(t('home.feed.noCalendarApp'), 'info'),
    );
  }

  function copyAddress(): void {
    setStringAsync(url).then(() => showToast(t('common.copied')), showErrorToast);
  }

  return (
    <Column>
      <Card background="inset">
        <Text variant="caption" selectable>
          {url}
        </Text>
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('home.feed.instructions')}
      </Text>
      <Column gap="sm">
        <Button label={t('home.feed.open')} icon="calendarAdd" onPress={openCalendarApp} />
        <Button label={t('home.feed.copy')} icon="copy" variant="secondary" onPress={copyAddress} />
      </Column>
    </Column>
  );
}

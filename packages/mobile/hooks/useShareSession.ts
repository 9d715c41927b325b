import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { formatDate, formatTimeRange } from '../utils/formatDate';
import { formatYen } from '../utils/formatNumber';
import { showErrorToast } from '../utils/toast';
import { useLanguage } from './useLanguage';
import type { SessionDetail } from './useSession';

type Invitation = Pick<
  SessionDetail,
  'clubName' | 'startTime' | 'endTime' | 'venue' | 'fee' | 'url'
>;

/** Returns a function that opens the share sheet with a message for the club's group chat. */
export function useShareSession(): (invitation: Invitation, dates: string[]) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useAdapters();

  return ({ clubName, startTime, endTime, venue, fee, url }, dates) => {
    const timeRange = formatTimeRange(startTime, endTime);
    const lines = [
      t('session.share.heading', { clubName }),
      ...dates.map((date) => `${formatDate(date, language)} ${timeRange}`),
      t('session.share.venue', { venue }),
      ...(fee > 0 ? [t('session.share.fee', { fee: formatYen(fee) })] : []),
      t('session.share.reply'),
      url,
    ];
    sharing.shareText(lines.join('\n')).catch(showErrorToast);
  };
}

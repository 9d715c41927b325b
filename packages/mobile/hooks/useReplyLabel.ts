import { useTranslation } from 'react-i18next';

import type { ReplyView } from '../utils/replyView';

export function useReplyLabel(): (reply: ReplyView) => string {
  const { t } = useTranslation();

  return ({ state, waitPosition, isAttendanceRequested, isUnsent }) => {
    let label: string = t(`session.states.${isAttendanceRequested ? 'requested' : state}`);
    if (waitPosition !== null) label = t('session.waitlistedAt', { position: waitPosition });
    return isUnsent ? `${label} · ${t('offline.notSent')}` : label;
  };
}

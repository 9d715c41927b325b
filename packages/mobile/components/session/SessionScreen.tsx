import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useRefreshSession, useSession, type SessionDetail } from '../../hooks/useSession';
import { formatDate } from '../../utils/formatDate';
import { isOrganiser } from '../../utils/roles';
import { isParticipant } from '../../utils/sessionRules';
import { BoardPanel } from '../board/BoardPanel';
import { OpenBoardButton } from '../board/OpenBoardButton';
import { ClubQueryFallback } from '../club/ClubQueryFallback';
import { FeePanel } from '../fees/FeePanel';
import { MarkAllPaidButton } from '../fees/MarkAllPaidButton';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ReplyList } from './ReplyList';
import { SessionActions } from './SessionActions';
import { SessionInfoCard } from './SessionInfoCard';
import { SessionDetailSkeleton } from './SessionSkeletons';

type SessionTab = 'replies' | 'board' | 'fees';

interface SessionScreenProps {
  sessionId: string;
  /** From the address, so any value that is not an available tab shows the replies. */
  tab?: string;
}

function listTabs(session: SessionDetail): SessionTab[] {
  if (!isParticipant(session)) return ['replies'];
  return session.hasFees ? ['replies', 'board', 'fees'] : ['replies', 'board'];
}

export function SessionScreen({ sessionId, tab }: SessionScreenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useSession(sessionId);
  const refresh = useRefreshSession(sessionId);
  const { data: session } = query;
  useLiveSession(session && isParticipant(session) ? sessionId : undefined);

  if (!session) {
    return (
      <Screen title={t('session.title')}>
        <ClubQueryFallback
          query={query}
          skeleton={<SessionDetailSkeleton hasInfoCard={tab !== 'board' && tab !== 'fees'} />}
        />
      </Screen>
    );
  }

  const tabs = listTabs(session);
  const activeTab = tabs.find((candidate) => candidate === tab) ?? 'replies';
  const canOrganise = isOrganiser(session.myRole);
  const frame = {
    title: t('session.titleWithDate', { date: formatDate(session.date, language) }),
    subtitle: session.clubName,
    actions: <SessionActions session={session} />,
  };
  const tabBar = tabs.length > 1 && (
    <SegmentedControl
      role="tab"
      label={t('session.tabs.label')}
      options={tabs.map((value) => ({ value, label: t(`session.tabs.${value}`) }))}
      value={activeTab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );

  switch (activeTab) {
    case 'replies':
      return (
        <ScreenFrame {...frame}>
          <ReplyList session={session} onRefresh={refresh}>
            <SessionInfoCard session={session} />
            {tabBar}
          </ReplyList>
        </ScreenFrame>
      );
    case 'board':
      return (
        <Screen
          {...frame}
          toolbar={tabBar}
          footer={<OpenBoardButton sessionId={sessionId} />}
          onRefresh={refresh}
        >
          <BoardPanel sessionId={sessionId} />
        </Screen>
      );
    case 'fees':
      return (
        <ScreenFrame
          {...frame}
          toolbar={tabBar}
          footer={canOrganise && <MarkAllPaidButton sessionId={sessionId} />}
        >
          <FeePanel sessionId={sessionId} isOrganiser={canOrganise} />
        </ScreenFrame>
      );
  }
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTitles } from '../../hooks/useTitles';
import { groupTitles, TITLE_COUNT, type TitleEntry } from '../../utils/titles';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { MEDAL_ROW_LENGTH, MedalGrid, type MedalGridItem } from './MedalGrid';
import { MedalRowSkeleton } from './MedalRowSkeleton';
import { TitleSheet } from './TitleSheet';

interface TitleShelfProps {
  clubId: string;
  membershipId: string;
  /** The user's own shelf is one row that links to the full list. */
  isOwn?: boolean;
}

export function TitleShelf({ clubId, membershipId, isOwn = false }: TitleShelfProps): ReactElement {
  const { t } = useTranslation();
  const query = useTitles(clubId, membershipId);
  const [selectedTitle, setSelectedTitle] = useState<TitleEntry | null>(null);

  if (!query.data) {
    return (
      <>
        <SectionHeader title={t('titles.title')} />
        <QueryFallback inline query={query} skeleton={<MedalRowSkeleton />} />
      </>
    );
  }

  const { earned, inProgress, hiddenCount } = groupTitles(query.data.titles);
  const items: MedalGridItem[] = [
    ...earned.map((title) => ({
      titleKey: title.key,
      onPress: () => setSelectedTitle(title),
    })),
    ...inProgress.map((title) => ({ titleKey: title.key, isLocked: true })),
  ].slice(0, isOwn ? MEDAL_ROW_LENGTH : Math.max(MEDAL_ROW_LENGTH, earned.length));
  if (isOwn && hiddenCount > 0) items[MEDAL_ROW_LENGTH - 1] = { titleKey: null };

  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.push({ pathname: '/titles', params: { clubId } }),
  };

  return (
    <>
      <SectionHeader
        title={t('titles.title')}
        count={`${earned.length}/${TITLE_COUNT}`}
        action={isOwn ? seeAllAction : undefined}
      />
      <MedalGrid items={items} />
      <TitleSheet
        selectedTitle={selectedTitle}
        displayedTitleKey={query.data.displayedTitleKey}
        isOwn={isOwn}
        onClose={() => setSelectedTitle(null)}
      />
    </>
  );
}

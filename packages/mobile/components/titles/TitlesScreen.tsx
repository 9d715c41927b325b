import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTitles } from '../../hooks/useTitles';
import type { Schemas } from '../../services/api/types';
import { groupTitles, TITLE_COUNT, type TitleEntry } from '../../utils/titles';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MedalGrid } from './MedalGrid';
import { TitleProgressRow } from './TitleProgressRow';
import { TitleSheet } from './TitleSheet';

interface TitlesScreenProps {
  club: Schemas['Club'];
}

export function TitlesSkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={92} />
      <Skeleton width={120} height={20} />
      <Skeleton shape="card" height={200} />
      <Skeleton width={120} height={20} />
      <SkeletonList rowCount={4} />
    </>
  );
}

export function TitlesScreen({ club }: TitlesScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useTitles(club.id, club.membershipId);

  return (
    <Screen title={t('titles.title')} subtitle={club.name} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<TitlesSkeleton />}>
        {(collection) => <TitleSections collection={collection} />}
      </QueryState>
    </Screen>
  );
}

interface TitleSectionsProps {
  collection: Schemas['TitleCollection'];
}

function TitleSections({ collection }: TitleSectionsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTitle, setSelectedTitle] = useState<TitleEntry | null>(null);
  const { earned, inProgress, hiddenCount } = groupTitles(collection.titles);

  const earnedItems = earned.map((title) => ({
    titleKey: title.key,
    isDisplayed: title.key === collection.displayedTitleKey,
    onPress: () => setSelectedTitle(title),
  }));

  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text variant="bodyBold">{t('titles.earnedCount')}</Text>
          <Row align="baseline" gap="xs">
            <Text variant="figureHero">{earned.length}</Text>
            <Text variant="figure" color="textSecondary">{`/ ${TITLE_COUNT}`}</Text>
          </Row>
        </Row>
        <ProgressBar progress={earned.length / TITLE_COUNT} label={t('titles.earnedCount')} />
        {earned.length === 0 && (
          <Text variant="label" color="textSecondary">
            {t('titles.firstHint')}
          </Text>
        )}
      </Card>
      {earned.length > 0 && (
        <>
          <SectionHeader title={t('titles.earnedSection')} count={earned.length} />
          <MedalGrid items={earnedItems} />
        </>
      )}
      {inProgress.length > 0 && (
        <>
          <SectionHeader title={t('titles.nextSection')} count={inProgress.length} />
          <ListCard>
            {inProgress.map((title) => (
              <TitleProgressRow key={title.key} title={title} />
            ))}
          </ListCard>
        </>
      )}
      {hiddenCount > 0 && (
        <>
          <SectionHeader title={t('titles.hiddenSection')} count={hiddenCount} />
          <MedalGrid items={Array.from({ length: hiddenCount }, () => ({ titleKey: null }))} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('titles.hiddenHint')}
          </Text>
        </>
      )}
      <TitleSheet
        selectedTitle={selectedTitle}
        displayedTitleKey={collection.displayedTitleKey}
        isOwn
        onClose={() => setSelectedTitle(null)}
      />
    </>
  );
}

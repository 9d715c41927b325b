import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs } from '../../hooks/useClubs';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useUpdateMe, type Me } from '../../hooks/useMe';
import { formatDate } from '../../utils/formatDate';
import { isOrganiser } from '../../utils/roles';
import { showErrorToast, showToast } from '../../utils/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryState';
import { SelectSheet } from '../ui/SelectSheet';
import { SkeletonList } from '../ui/Skeleton';

interface ProClubRowProps {
  me: Me;
}

export function ProClubRow({ me }: ProClubRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const clubsQuery = useClubs();
  const clubs = clubsQuery.data?.filter((club) => isOrganiser(club.role));
  const updateMe = useUpdateMe();
  const [isSelecting, setIsSelecting] = useState(false);
  const [candidateId, setCandidateId] = useState<string | null>(null);
  const displayedCandidateId = useLastDefined(candidateId);

  const findClubName = (clubId: string | null): string | undefined =>
    clubs?.find((club) => club.id === clubId)?.name;
  const canChoose = me.proClubChangeableAt === null && clubs?.length !== 0;
  const title = clubs
    ? t('pro.club.current', { name: findClubName(me.proClubId) ?? t('pro.club.none') })
    : t('pro.club.title');

  function getSubtitle(): string {
    if (me.proClubChangeableAt === null) {
      return t(canChoose ? 'pro.club.description' : 'pro.club.noClubs');
    }
    return t('pro.club.changeableOn', {
      date: formatDate(me.proClubChangeableAt, language, 'full'),
    });
  }

  function confirmCandidate(): void {
    updateMe.mutate(
      { proClubId: candidateId },
      {
        onSuccess: () => showToast(t('pro.club.chosen')),
        onError: showErrorToast,
        onSettled: () => setCandidateId(null),
      },
    );
  }

  return (
    <>
      <ListRow
        icon="club"
        tone="violet"
        title={title}
        subtitle={getSubtitle()}
        onPress={canChoose ? () => setIsSelecting(true) : undefined}
      />
      <SelectSheet
        visible={isSelecting}
        onClose={() => setIsSelecting(false)}
        title={t('pro.club.title')}
        subtitle={t('pro.club.description')}
        options={clubs?.map((club) => ({ value: club.id, label: club.name })) ?? []}
        value={me.proClubId}
        onSelect={(clubId) => setCandidateId(clubId === me.proClubId ? null : clubId)}
      >
        {!clubs && (
          <QueryFallback inline query={clubsQuery} skeleton={<SkeletonList rowCount={1} />} />
        )}
      </SelectSheet>
      <ConfirmSheet
        visible={candidateId !== null}
        onClose={() => setCandidateId(null)}
        title={t('pro.club.confirmTitle', { name: findClubName(displayedCandidateId) ?? '' })}
        message={t('pro.club.confirmMessage')}
        confirmLabel={t('pro.club.confirm')}
        loading={updateMe.isPending}
        onConfirm={confirmCandidate}
      />
    </>
  );
}

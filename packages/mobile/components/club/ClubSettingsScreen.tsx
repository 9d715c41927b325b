import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { usePrefectureName } from '../../hooks/usePrefectureName';
import { isOrganiser } from '../../utils/roles';
import { RolePill } from '../roster/RolePill';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { BlockedApplicantsRow } from '../visitors/BlockedApplicantsRow';
import { DeleteClubRow } from './DeleteClubRow';
import { LeaveClubRow } from './LeaveClubRow';
import { RegenerateInviteCodeRow } from './RegenerateInviteCodeRow';

interface ClubSettingsScreenProps {
  club: Club;
}

export function ClubSettingsScreen({ club }: ClubSettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const getPrefectureName = usePrefectureName();
  const isOwner = club.role === 'owner';
  const details = [
    t(club.isPublic ? 'club.settings.public' : 'club.settings.private'),
    club.prefecture && getPrefectureName(club.prefecture),
    t('club.memberCount', { count: club.memberCount }),
  ];

  return (
    <Screen title={t('club.settings.title')}>
      <Card>
        <ListRow
          icon="club"
          padded={false}
          title={club.name}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={<RolePill role={club.role} />}
        />
      </Card>
      {isOrganiser(club.role) && (
        <ListCard>
          <ListRow
            icon="edit"
            title={t('club.settings.edit')}
            onPress={() => router.push(`/clubs/${club.id}/edit`)}
          />
          <RegenerateInviteCodeRow club={club} />
          <BlockedApplicantsRow clubId={club.id} />
        </ListCard>
      )}
      <ListCard>
        {club.nameOnlyCount > 0 && (
          <ListRow
            icon="approve"
            title={t('roster.claim.title')}
            onPress={() => router.push(`/clubs/${club.id}/claim`)}
          />
        )}
        {isOwner && (
          <ListRow
            icon="transfer"
            title={t('club.settings.transfer')}
            subtitle={t('club.settings.ownerCannotLeave')}
            onPress={() => router.push(`/clubs/${club.id}/transfer`)}
          />
        )}
        {isOwner ? <DeleteClubRow club={club} /> : <LeaveClubRow club={club} />}
      </ListCard>
    </Screen>
  );
}

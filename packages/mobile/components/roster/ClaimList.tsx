import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApproveClaim, useClaims, useDeleteClaim, type Claim } from '../../hooks/useClaims';
import type { Club } from '../../hooks/useClubs';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { hasLoadFailed } from '../../utils/queryStatus';
import { isOrganiser } from '../../utils/roles';
import { showErrorToast, showToast } from '../../utils/toast';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ClaimListProps {
  club: Club;
}

interface ClaimItemProps {
  clubId: string;
  claim: Claim;
}

const AVATAR_SIZE = 40;

/** The claims that an organiser has to decide, or a member's own open claim. */
export function ClaimList({ club }: ClaimListProps): ReactElement {
  const { t } = useTranslation();
  const claims = useClaims(club.id);
  useRefetchOnFocus(claims.refetch);
  const canDecide = isOrganiser(club.role);
  const ClaimItem = canDecide ? ClaimRequestCard : OwnClaimBanner;

  if (canDecide && hasLoadFailed(claims)) {
    return (
      <>
        <SectionHeader title={t('roster.claim.requestsTitle')} />
        <QueryFallback query={claims} inline />
      </>
    );
  }
  return (
    <>
      {claims.data?.map((claim) => (
        <ClaimItem key={claim.claimant.membershipId} clubId={club.id} claim={claim} />
      ))}
    </>
  );
}

function OwnClaimBanner({ clubId, claim: { claimant, claimed } }: ClaimItemProps): ReactElement {
  const { t } = useTranslation();
  const deleteClaim = useDeleteClaim({ clubId, membershipId: claimant.membershipId });

  return (
    <Banner
      tone="warning"
      icon="pending"
      message={t('roster.claim.pending', { name: claimed.displayName })}
      action={{
        label: t('roster.claim.withdraw'),
        onPress: () => deleteClaim.mutate(undefined, { onError: showErrorToast }),
      }}
    />
  );
}

function ClaimRequestCard({ clubId, claim: { claimant, claimed } }: ClaimItemProps): ReactElement {
  const { t } = useTranslation();
  const path = { clubId, membershipId: claimant.membershipId };
  const approveClaim = useApproveClaim(path);
  const deleteClaim = useDeleteClaim(path);
  const [isConfirming, setIsConfirming] = useState(false);

  function mergeEntries(): void {
    approveClaim.mutate(claimed.membershipId, {
      onSuccess() {
        setIsConfirming(false);
        showToast(t('roster.merge.done', { name: claimant.displayName }));
      },
      onError: showErrorToast,
    });
  }

  function declineClaim(): void {
    deleteClaim.mutate(undefined, {
      onSuccess: () => showToast(t('roster.claim.rejected')),
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <Row>
        <Pill label={t('roster.claim.requests')} tone="warning" icon="pending" />
      </Row>
      <Row gap="md">
        <Avatar avatar={claimant.avatar} displayName={claimant.displayName} size={AVATAR_SIZE} />
        <View style={styles.fill}>
          <PlayerName player={claimant} />
          <Text variant="caption" color="textSecondary">
            {t('roster.claim.request', { name: claimed.displayName })}
          </Text>
        </View>
      </Row>
      <Row align="stretch">
        <Button
          label={t('roster.claim.reject')}
          variant="secondary"
          tone="neutral"
          size="small"
          loading={deleteClaim.isPending}
          onPress={declineClaim}
          style={styles.fill}
        />
        <Button
          label={t('roster.claim.approve')}
          size="small"
          onPress={() => setIsConfirming(true)}
          style={styles.fill}
        />
      </Row>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('roster.merge.confirmTitle')}
        message={t('roster.merge.confirmMessage', {
          kept: claimant.displayName,
          retired: claimed.displayName,
        })}
        confirmLabel={t('roster.merge.confirm')}
        loading={approveClaim.isPending}
        onConfirm={mergeEntries}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

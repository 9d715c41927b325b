import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import type { Club } from '../../hooks/useClubs';
import type { Member } from '../../hooks/useMembers';
import {
  useCreateReplyLink,
  useReplyLinkStatus,
  useRevokeReplyLinks,
} from '../../hooks/useReplyLink';
import { hasLoadFailed } from '../../utils/queryStatus';
import { showErrorToast, showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ReplyLinkRowProps {
  club: Club;
  member: Member;
}

export function ReplyLinkRow({ club, member }: ReplyLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const path = { clubId: club.id, membershipId: member.id };
  const status = useReplyLinkStatus(path, isSheetVisible);
  const isActive = status.data?.isActive ?? false;
  const createLink = useCreateReplyLink(path);
  const revokeLinks = useRevokeReplyLinks(path);
  const name = member.displayName;

  function shareLink(): void {
    createLink
      .mutateAsync()
      .then(({ url }) =>
        sharing.shareText(t('roster.replyLink.shareMessage', { name, club: club.name, url })),
      )
      .catch(showErrorToast);
  }

  function revokeLink(): void {
    revokeLinks.mutate(undefined, {
      onSuccess() {
        setIsSheetVisible(false);
        setIsConfirmingRevocation(false);
        showToast(t('roster.replyLink.revoked'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListRow
        icon="link"
        title={t('roster.replyLink.title')}
        subtitle={t('roster.replyLink.summary')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible && !isConfirmingRevocation}
        onClose={() => setIsSheetVisible(false)}
        title={t('roster.replyLink.title')}
        subtitle={t('roster.replyLink.summary')}
        footer={
          <>
            <Button
              label={t('roster.replyLink.share')}
              icon="share"
              loading={createLink.isPending}
              onPress={shareLink}
            />
            {isActive && (
              <Button
                label={t('roster.replyLink.revoke')}
                icon="unlink"
                variant="secondary"
                tone="danger"
                onPress={() => setIsConfirmingRevocation(true)}
              />
            )}
          </>
        }
      >
        <Text color="neutral">{t('roster.replyLink.message', { name })}</Text>
        {isActive && <Banner tone="success" icon="link" message={t('roster.replyLink.active')} />}
        {hasLoadFailed(status) && <QueryFallback query={status} inline />}
      </Sheet>
      <ConfirmSheet
        visible={isConfirmingRevocation}
        onClose={() => setIsConfirmingRevocation(false)}
        destructive
        title={t('roster.replyLink.revokeTitle')}
        message={t('roster.replyLink.revokeMessage', { name })}
        confirmLabel={t('roster.replyLink.revokeConfirm')}
        loading={revokeLinks.isPending}
        onConfirm={revokeLink}
      />
    </>
  );
}

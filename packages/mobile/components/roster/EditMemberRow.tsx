import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMember, type Member } from '../../hooks/useMembers';
import { showFormError } from '../../utils/form';
import type { MemberFormValues } from '../../utils/memberForm';
import { parseInteger } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IdentityFields } from './IdentityFields';
import { StartingRatingField } from './StartingRatingField';

interface EditMemberRowProps {
  clubId: string;
  member: Member;
}

/** Edits what an organiser may: a name-only member's identity, and the rating before any game. */
export function EditMemberRow({ clubId, member }: EditMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<MemberFormValues>({
    values: {
      displayName: member.displayName,
      gender: member.gender,
      startingRating: member.rating?.toString() ?? '',
    },
  });
  const updateMember = useUpdateMember({ clubId, membershipId: member.id });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isNameOnly = member.userId === null;
  const canSetRating = member.gamesPlayed === 0;
  const title = t(isNameOnly ? 'roster.actions.edit' : 'roster.actions.setLevel');

  const submitChanges = form.handleSubmit(({ startingRating, ...identity }) => {
    updateMember.mutate(
      {
        ...(isNameOnly && identity),
        ...(canSetRating && { startingRating: parseInteger(startingRating) }),
      },
      {
        onSuccess() {
          setIsSheetVisible(false);
          showToast(t('common.saved'));
        },
        onError: (error) => showFormError(form, error),
      },
    );
  });

  return (
    <>
      <ListRow
        icon={isNameOnly ? 'edit' : 'rating'}
        title={title}
        subtitle={isNameOnly && canSetRating ? t('roster.actions.editSummary') : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        footer={
          <Button
            label={t('common.save')}
            loading={updateMember.isPending}
            onPress={submitChanges}
          />
        }
      >
        {isNameOnly && (
          <IdentityFields
            nameLabel={t('roster.form.name')}
            genderHint={t('roster.form.genderHint')}
            control={form.control}
          />
        )}
        {canSetRating && <StartingRatingField control={form.control} />}
      </Sheet>
    </>
  );
}

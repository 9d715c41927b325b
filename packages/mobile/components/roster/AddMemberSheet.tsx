import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddMember, useMembers } from '../../hooks/useMembers';
import { showFormError } from '../../utils/form';
import type { MemberFormValues } from '../../utils/memberForm';
import { getSearchKey } from '../../utils/memberSearch';
import { parseInteger } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Disclosure } from '../ui/Disclosure';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { IdentityFields } from './IdentityFields';
import { StartingRatingField } from './StartingRatingField';

interface AddMemberSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  clubId: string;
}

const EMPTY_VALUES: MemberFormValues = {
  displayName: '',
  gender: 'unspecified',
  startingRating: '1500',
};

/** The form outlives the sheet, so closing it by accident loses nothing. */
export function AddMemberSheet({ clubId, ...sheet }: AddMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { errors } = useFormState({ control: form.control });
  const nameKey = getSearchKey(useWatch({ control: form.control, name: 'displayName' }));
  const members = useMembers(clubId).data ?? [];
  const addMember = useAddMember(clubId);
  const isDuplicate = members.some(({ displayName }) => getSearchKey(displayName) === nameKey);

  const submitMember = form.handleSubmit((values) => {
    addMember.mutate(
      { ...values, startingRating: parseInteger(values.startingRating) },
      {
        onSuccess({ displayName: name, gamesPlayed }) {
          sheet.onClose();
          form.reset();
          showToast(t(gamesPlayed > 0 ? 'roster.add.restored' : 'roster.add.done', { name }));
        },
        onError: (error) => showFormError(form, error),
      },
    );
  });

  return (
    <Sheet
      {...sheet}
      title={t('roster.add.title')}
      subtitle={t('roster.add.hint')}
      footer={
        <Button
          label={t('roster.add.submit')}
          loading={addMember.isPending}
          onPress={submitMember}
        />
      }
    >
      <IdentityFields
        nameLabel={t('roster.form.name')}
        namePlaceholder={t('roster.form.namePlaceholder')}
        genderHint={t('roster.form.genderHint')}
        control={form.control}
        nameHint={isDuplicate ? t('roster.add.duplicate') : undefined}
      />
      <Disclosure hasError={errors.startingRating !== undefined}>
        <StartingRatingField control={form.control} />
      </Disclosure>
    </Sheet>
  );
}

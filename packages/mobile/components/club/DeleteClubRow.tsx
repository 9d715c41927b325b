import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteClub, type Club } from '../../hooks/useClubs';
import { getSearchKey } from '../../utils/memberSearch';
import { showErrorToast, showToast } from '../../utils/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { returnToClubTab } from './navigation';

interface DeleteClubRowProps {
  club: Club;
}

export function DeleteClubRow({ club: { id, name } }: DeleteClubRowProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const deleteClub = useDeleteClub(id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const submitDeletion = form.handleSubmit(() => {
    deleteClub.mutate(undefined, {
      onSuccess() {
        setIsSheetVisible(false);
        showToast(t('club.settings.deleted', { name }));
        returnToClubTab();
      },
      onError: showErrorToast,
    });
  });

  return (
    <>
      <ListRow
        icon="delete"
        tone="danger"
        title={t('club.settings.delete')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        destructive
        title={t('club.settings.deleteTitle')}
        message={t('club.settings.deleteMessage', { name })}
        confirmLabel={t('club.settings.deleteConfirm')}
        loading={deleteClub.isPending}
        onConfirm={submitDeletion}
      >
        <FormTextField
          control={form.control}
          name="confirmation"
          rules={{
            validate: (text) =>
              getSearchKey(text) === getSearchKey(name) || t('club.settings.deleteMismatch'),
          }}
          label={t('club.settings.deleteField')}
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}

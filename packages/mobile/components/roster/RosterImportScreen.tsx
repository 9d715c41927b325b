import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useImportRoster, usePreviewRoster } from '../../hooks/useRosterImport';
import type { Schemas } from '../../services/api/types';
import { showFormError } from '../../utils/form';
import { showErrorToast, showToast } from '../../utils/toast';
import { returnToClubTab } from '../club/navigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { RosterPreview } from './RosterPreview';

interface RosterImportScreenProps {
  club: Club;
}

export function RosterImportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
      <Skeleton shape="card" height={280} />
    </>
  );
}

export function RosterImportScreen({ club }: RosterImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const previewRoster = usePreviewRoster(club.id);
  const importRoster = useImportRoster(club.id);

  const submitText = form.handleSubmit(({ text }) => {
    previewRoster.mutate(text, { onError: (error) => showFormError(form, error) });
  });

  async function pasteClipboard(): Promise<void> {
    const text = await getStringAsync();
    if (text.trim() === '') return showToast(t('roster.import.clipboardEmpty'), 'info');
    form.setValue('text', text, { shouldDirty: true });
    await submitText();
  }

  function importMembers(members: Schemas['NewMember'][]): void {
    importRoster.mutate(members, {
      onSuccess({ addedCount }) {
        showToast(t('roster.import.done', { count: addedCount }));
        returnToClubTab();
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      {previewRoster.data ? (
        <RosterPreview
          preview={previewRoster.data}
          isImporting={importRoster.isPending}
          onImport={importMembers}
          onEdit={previewRoster.reset}
        />
      ) : (
        <Screen
          title={t('roster.import.title')}
          subtitle={club.name}
          footer={
            <Button
              label={t('roster.import.preview')}
              loading={previewRoster.isPending}
              onPress={submitText}
            />
          }
        >
          <Text variant="label" color="textSecondary">
            {t('roster.import.intro')}
          </Text>
          <Card>
            <FormTextField
              control={form.control}
              name="text"
              rules={{ validate: (text) => text.trim() !== '' || t('errors.required') }}
              label={t('roster.import.field')}
              hint={t('roster.import.hint')}
              placeholder={t('roster.import.placeholder')}
              multiline
              autoCorrect={false}
            />
            {!isDirty && (
              <Button
                label={t('roster.import.pasteClipboard')}
                icon="paste"
                variant="tinted"
                onPress={() => void pasteClipboard().catch(showErrorToast)}
              />
            )}
          </Card>
        </Screen>
      )}
      <DiscardGuard enabled={isDirty && !importRoster.isPending && !importRoster.isSuccess} />
    </>
  );
}

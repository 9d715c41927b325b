import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AvatarKeys } from '../../constants/artwork/avatar';
import { useUpdateMe, type Me } from '../../hooks/useMe';
import type { AvatarCategory } from '../../utils/avatarOptions';
import { showErrorToast, showToast } from '../../utils/toast';
import { AvatarEditorHeader } from '../avatar/AvatarEditorHeader';
import { AvatarOptionGrid } from '../avatar/AvatarOptionGrid';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { AccountFormScreen } from './AccountFormScreen';

export function EditAvatarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountFormScreen title={t('avatar.title')}>
      {(me) => <AvatarForm me={me} />}
    </AccountFormScreen>
  );
}

/** The preview is pinned above the options, so it stays in view while they scroll. */
function AvatarForm({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const [draft, setDraft] = useState<AvatarKeys | null>(null);
  const [category, setCategory] = useState<AvatarCategory>('hair');
  const editor = { value: draft ?? me.avatar, onChange: setDraft, isPro: me.isPro, category };

  function saveAvatar(): void {
    // Saving an untouched avatar would overwrite the PRO parts that a lapse only hides.
    if (draft === null) return navigateBack();
    updateMe.mutate(
      { avatar: draft },
      {
        onSuccess: leaveSavedForm,
        onError: showErrorToast,
      },
    );
  }

  function offerPro(): void {
    showToast(t('avatar.lockedMessage'), 'info', {
      label: t('avatar.seePro'),
      onPress: () => router.push('/pro'),
    });
  }

  return (
    <Screen
      title={t('avatar.title')}
      toolbar={<AvatarEditorHeader {...editor} onCategoryChange={setCategory} />}
      footer={<Button label={t('common.save')} loading={updateMe.isPending} onPress={saveAvatar} />}
    >
      <AvatarOptionGrid {...editor} onLockedPress={offerPro} />
      <DiscardGuard enabled={draft !== null && (updateMe.isIdle || updateMe.isError)} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisedClubs } from '../../hooks/useOrganisedClubs';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';

interface NewSessionButtonProps {
  label: string;
  date?: string;
  variant?: 'filled' | 'tinted';
  size?: 'small' | 'large';
}

/** Renders nothing for a user who organises no club, and asks which club when there are several. */
export function NewSessionButton({
  label,
  date,
  variant,
  size = 'small',
}: NewSessionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const clubs = useOrganisedClubs();
  const [isChoosing, setIsChoosing] = useState(false);
  const [firstClub] = clubs;
  if (!firstClub) return null;

  function openEditor(clubId: string): void {
    router.push({ pathname: '/sessions/new', params: date ? { clubId, date } : { clubId } });
  }

  return (
    <>
      <Button
        label={label}
        icon="add"
        size={size}
        variant={variant}
        onPress={() => (clubs.length > 1 ? setIsChoosing(true) : openEditor(firstClub.id))}
      />
      <ActionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('session.chooseClub')}
        actions={clubs.map((club) => ({
          label: club.name,
          icon: 'club',
          onPress: () => openEditor(club.id),
        }))}
      />
    </>
  );
}

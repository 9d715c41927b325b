import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import type { Club } from '../../hooks/useClubs';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { ClubSwitcher } from './ClubSwitcher';

interface ClubHeaderProps {
  club: Club;
  clubs: readonly Club[];
  onSelectClub: (clubId: string) => void;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function ClubHeader({
  club,
  clubs,
  onSelectClub,
  isSearching,
  onToggleSearch,
}: ClubHeaderProps): ReactElement {
  const { t } = useTranslation();

  function renderSwitcherFooter(closeSheet: () => void): ReactElement {
    const openRoute = (path: string): void => {
      closeSheet();
      router.push(path);
    };
    return (
      <>
        <Button
          label={t('club.create.title')}
          icon="add"
          variant="tinted"
          onPress={() => openRoute('/clubs/new')}
        />
        <Button
          label={t('club.join.title')}
          icon="inviteCode"
          variant="secondary"
          onPress={() => openRoute('/join')}
        />
      </>
    );
  }

  return (
    <Row gap="xxs" style={styles.header}>
      <Row style={styles.title}>
        <ClubSwitcher
          variant="title"
          clubs={clubs}
          club={club}
          onSelect={onSelectClub}
          renderFooter={renderSwitcherFooter}
        />
      </Row>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'roster.closeSearch' : 'roster.openSearch')}
        onPress={onToggleSearch}
      />
      <IconButton
        icon="settings"
        label={t('club.settings.title')}
        onPress={() => router.push(`/clubs/${club.id}/settings`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.rowHeight, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { flex: 1 },
});

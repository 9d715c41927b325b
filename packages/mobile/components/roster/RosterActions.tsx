import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AddMemberSheet } from './AddMemberSheet';

interface RosterActionsProps {
  clubId: string;
  /** Explains the actions, to an organiser who has added nobody yet. */
  hasIntroduction?: boolean;
}

export function RosterActions({
  clubId,
  hasIntroduction = false,
}: RosterActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListCard>
        {hasIntroduction && (
          <Column gap="xs" style={styles.introduction}>
            <Text role="heading" variant="subheading">
              {t('roster.start.title')}
            </Text>
            <Text variant="label" color="textSecondary">
              {t('roster.start.message')}
            </Text>
          </Column>
        )}
        <ListRow
          icon="paste"
          title={t('roster.import.title')}
          onPress={() => router.push(`/clubs/${clubId}/import`)}
        />
        <ListRow
          icon="addPerson"
          title={t('roster.add.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <AddMemberSheet
        clubId={clubId}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg },
});

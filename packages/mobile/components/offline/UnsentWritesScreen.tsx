import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefusedWrites, useUnsentWrites } from '../../hooks/usePendingWrites';
import { discardWrite } from '../../services/writeQueue/writeQueueStore';
import { showErrorToast } from '../../utils/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ScreenFrame } from '../ui/ScreenFrame';
import { navigateBack } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { WriteCard } from './WriteCard';

/** Lists the refused writes that are kept for re-entry, then the queue in sending order. */
export function UnsentWritesScreen(): ReactElement {
  const { t } = useTranslation();
  const unsentWrites = useUnsentWrites();
  const writes = [...useRefusedWrites(), ...unsentWrites];
  const [writeIdToDiscard, setWriteIdToDiscard] = useState<string | null>(null);

  function confirmDiscard(): void {
    if (writeIdToDiscard !== null) discardWrite(writeIdToDiscard).catch(showErrorToast);
    setWriteIdToDiscard(null);
  }

  return (
    <ScreenFrame title={t('offline.title')}>
      {writes.length === 0 ? (
        <EmptyState
          illustration={<Illustration name="inbox" />}
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      ) : (
        <ScreenList
          data={writes}
          keyExtractor={(write) => write.writeId}
          ListHeaderComponent={
            <Text variant="label" color="textSecondary">
              {t(unsentWrites.length > 0 ? 'offline.unsentHint' : 'offline.refusedHint')}
            </Text>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <WriteCard write={item} onDiscard={() => setWriteIdToDiscard(item.writeId)} />
            </View>
          )}
        />
      )}
      <ConfirmSheet
        visible={writeIdToDiscard !== null}
        onClose={() => setWriteIdToDiscard(null)}
        title={t('offline.discardTitle')}
        message={t('offline.discardMessage')}
        confirmLabel={t('offline.discard')}
        destructive
        onConfirm={confirmDiscard}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});

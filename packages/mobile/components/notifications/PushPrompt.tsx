import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePushState, useRequestPushPermission } from '../../hooks/usePush';
import { usePushPromptStore } from '../../store/pushPromptStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Explains pushes before the system's one-time prompt, at a moment when their use is obvious. */
export function PushPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const pushState = usePushState();
  const permissionRequest = useRequestPushPermission();
  const { isDismissed, dismiss } = usePushPromptStore();
  if (isDismissed || pushState?.status !== 'undetermined') return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="reminder" />
        <Column gap="xxs" style={styles.texts}>
          <Text variant="bodyBold">{t('notifications.prompt.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('notifications.prompt.message')}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          variant="text"
          size="small"
          label={t('notifications.prompt.later')}
          onPress={dismiss}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('notifications.enable')}
          loading={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate(undefined, { onSuccess: dismiss })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useDeleteTemplate, type SessionTemplate } from '../../hooks/useTemplates';
import { getSampleDay } from '../../utils/calendar';
import { formatDate, formatTimeRange } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TemplateCardProps {
  clubId: string;
  template: SessionTemplate;
  hasOrganiserTools: boolean;
}

export function TemplateCard({
  clubId,
  template,
  hasOrganiserTools,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteTemplate = useDeleteTemplate(clubId);
  const { id, name, settings, weekday, isLocked } = template;
  const details = [
    t('template.courts', { count: settings.courtCount }),
    settings.capacity !== null && t('template.capacity', { capacity: settings.capacity }),
    formatYen(settings.fee),
  ];

  function confirmDeletion(): void {
    deleteTemplate.mutate(id, {
      onSuccess() {
        setIsConfirming(false);
        showToast(t('template.deleted'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <Column gap="xs">
        <Row wrap>
          <Text role="heading" variant="subheading" style={styles.name}>
            {name}
          </Text>
          {template.repeatWeekly && weekday !== null && (
            <Pill
              icon="repeat"
              tone={hasOrganiserTools ? 'primary' : 'neutral'}
              label={
                hasOrganiserTools
                  ? t('template.everyWeek', {
                      weekday: formatDate(getSampleDay(weekday), language, 'weekdayLong'),
                    })
                  : t('template.paused')
              }
            />
          )}
          {isLocked && <Pill icon="lock" tone="violet" label={t('template.pro')} />}
        </Row>
        <Text variant="figureLarge">{formatTimeRange(settings.startTime, settings.endTime)}</Text>
        <Text variant="label">{settings.venue}</Text>
        <Text variant="label" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Row gap="xs">
        <Button
          label={t('session.create')}
          variant="tinted"
          size="small"
          disabled={isLocked}
          onPress={() =>
            router.push({ pathname: '/sessions/new', params: { clubId, templateId: id } })
          }
          style={styles.fill}
        />
        <IconButton
          icon="edit"
          color="neutral"
          label={t('template.editNamed', { name })}
          disabled={isLocked}
          onPress={() => router.push(`/clubs/${clubId}/templates/${id}`)}
        />
        <IconButton
          icon="delete"
          color="neutral"
          label={t('template.deleteNamed', { name })}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('template.deleteTitle', { name })}
        message={t('template.deleteMessage')}
        confirmLabel={t('common.delete')}
        destructive
        loading={deleteTemplate.isPending}
        onConfirm={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, fill: { flex: 1 } });

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useClubTime } from '../../hooks/useClubTime';
import { useLanguage } from '../../hooks/useLanguage';
import { usePublishSessions } from '../../hooks/usePublishSessions';
import { useShareSession } from '../../hooks/useShareSession';
import type { SessionTemplate } from '../../hooks/useTemplates';
import { showFormError } from '../../utils/form';
import { formatDate, formatTime } from '../../utils/formatDate';
import { hasPassed } from '../../utils/localTime';
import {
  convertToFormValues,
  convertToSettings,
  type SessionSettings,
  type SettingsFormValues,
} from '../../utils/sessionForm';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Field } from '../ui/Field';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { Row } from '../ui/Stack';
import { DatesField } from './DatesField';
import { ExistingSessionBanner } from './ExistingSessionBanner';
import { PastSessionBanner } from './PastSessionBanner';
import { SettingsFields } from './SettingsFields';
import { WeeklyRepeatRow } from './WeeklyRepeatRow';

interface NewSessionFormProps {
  club: Club;
  templates: SessionTemplate[];
  recentVenues: string[];
  initialDates: string[];
  initialSettings: SessionSettings;
}

const MAX_DATE_COUNT = 60;

export function NewSessionForm({
  club,
  templates,
  recentVenues,
  initialDates,
  initialSettings,
}: NewSessionFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({ defaultValues: convertToFormValues(initialSettings) });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const [dates, setDates] = useState(initialDates);
  const [isWeeklyRequested, setIsWeeklyRequested] = useState(false);
  const publish = usePublishSessions(club.id);
  const shareSession = useShareSession();
  const isWeekly = isWeeklyRequested && dates.length <= 1;
  const now = useClubTime(club.id);
  const endTime = useWatch({ control: form.control, name: 'endTime' });
  // A weekly series skips the dates that have passed.
  const pastDates = isWeekly ? [] : dates.filter((date) => hasPassed({ date, time: endTime }, now));
  const isRecordOnly = pastDates.length > 0 && pastDates.length === dates.length;
  const hasChanges = isDirty || dates.join() !== initialDates.join();

  function toggleDate(date: string): void {
    if (dates.includes(date)) setDates(dates.filter((other) => other !== date));
    else if (dates.length < MAX_DATE_COUNT) setDates([...dates, date].sort());
    else showToast(t('session.editor.tooManyDates', { max: MAX_DATE_COUNT }), 'info');
  }

  function applyTemplate({ name, settings }: SessionTemplate): void {
    form.reset(convertToFormValues(settings), { keepDefaultValues: true });
    showToast(t('session.editor.templateApplied', { name }));
  }

  function publishSessions(values: SettingsFormValues): void {
    const [firstDate, ...otherDates] = dates;
    if (firstDate === undefined) {
      showToast(t('session.editor.dateRequired'), 'error');
      return;
    }
    const settings = convertToSettings(values);
    const weeklyTemplateName = isWeekly
      ? `${formatDate(firstDate, language, 'weekdayLong')} ${formatTime(settings.startTime)}`
      : undefined;
    publish.mutate(
      { dates: [firstDate, ...otherDates], settings, weeklyTemplateName },
      {
        onSuccess(created) {
          if (!created) {
            showToast(t('template.saved'));
            navigateBack();
            return;
          }
          router.replace(`/sessions/${created.id}`);
          const { ids, url, upcomingDates } = created;
          if (upcomingDates.length === 0) {
            showToast(t('common.saved'));
            return;
          }
          showToast(t('session.editor.published', { count: ids.length }));
          const sharedDates = isWeekly ? upcomingDates.slice(0, 1) : upcomingDates;
          shareSession({ ...settings, clubName: club.name, url }, sharedDates);
        },
        onError: (error) => showFormError(form, error),
      },
    );
  }

  function getSubmitLabel(): string {
    if (isRecordOnly) return t('session.editor.past.submit');
    if (dates.length > 1) return t('session.editor.publishSeveral', { total: dates.length });
    return t('session.editor.publish');
  }

  const submitForm = form.handleSubmit(publishSessions, () =>
    showToast(t('errors.validation_failed'), 'error'),
  );

  return (
    <Screen
      title={t('session.create')}
      subtitle={club.name}
      footer={
        <>
          {/* A weekly series skips such a date. */}
          {!isWeekly && !publish.isSuccess && (
            <ExistingSessionBanner clubId={club.id} dates={dates} control={form.control} />
          )}
          <Button
            label={getSubmitLabel()}
            icon={isRecordOnly ? 'check' : 'send'}
            loading={publish.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {templates.length > 0 && (
        <Field label={t('session.editor.fromTemplate')}>
          <Row wrap>
            {templates.map((template) => (
              <Chip
                key={template.id}
                label={template.name}
                icon="template"
                onPress={() => applyTemplate(template)}
              />
            ))}
          </Row>
        </Field>
      )}
      <DatesField
        clubId={club.id}
        dates={dates}
        onDatePress={toggleDate}
        hint={t('session.editor.datesHint')}
        error={isSubmitted && dates.length === 0 ? t('session.editor.dateRequired') : undefined}
      />
      {pastDates.length > 0 && <PastSessionBanner />}
      <SettingsFields form={form} recentVenues={recentVenues}>
        <WeeklyRepeatRow
          club={club}
          value={isWeekly}
          onChange={setIsWeeklyRequested}
          disabledReason={dates.length > 1 ? t('session.editor.weeklyNeedsOneDate') : undefined}
        />
      </SettingsFields>
      <DiscardGuard enabled={hasChanges && !publish.isPending && !publish.isSuccess} />
    </Screen>
  );
}

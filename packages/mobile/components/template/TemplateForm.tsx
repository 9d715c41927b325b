import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveTemplate, type SessionTemplate } from '../../hooks/useTemplates';
import { getSampleDay, WEEKDAYS } from '../../utils/calendar';
import { createTextRules, showFormError } from '../../utils/form';
import { formatDate } from '../../utils/formatDate';
import {
  convertToFormValues,
  convertToSettings,
  type SessionSettings,
} from '../../utils/sessionForm';
import { showToast } from '../../utils/toast';
import { SettingsFields } from '../sessionEditor/SettingsFields';
import { WeeklyRepeatRow } from '../sessionEditor/WeeklyRepeatRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

interface TemplateFormProps {
  club: Club;
  template?: SessionTemplate;
  initialSettings: SessionSettings;
}

const NAME_RULES = createTextRules({ required: true, maxLength: 40 });

export function TemplateForm({ club, template, initialSettings }: TemplateFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const settingsForm = useForm({ defaultValues: convertToFormValues(initialSettings) });
  const form = useForm({
    defaultValues: {
      name: template?.name ?? '',
      repeatWeekly: template?.repeatWeekly ?? false,
      weekday: template?.weekday ?? null,
    },
  });
  const { control } = form;
  const { field: repeatWeekly } = useController({ control, name: 'repeatWeekly' });
  const weekday = useController({
    control,
    name: 'weekday',
    rules: {
      validate: (value, values) =>
        !values.repeatWeekly || value !== null || t('template.weekdayRequired'),
    },
  });
  const isTemplateDirty = useFormState({ control }).isDirty;
  const areSettingsDirty = useFormState({ control: settingsForm.control }).isDirty;
  const save = useSaveTemplate(club.id, template?.id);

  function showInvalidToast(): void {
    showToast(t('errors.validation_failed'), 'error');
  }

  const submitSettings = settingsForm.handleSubmit((values) => {
    save.mutate(
      { ...form.getValues(), settings: convertToSettings(values) },
      {
        onSuccess({ createdSessions }) {
          const count = createdSessions?.ids.length;
          showToast(count ? t('session.editor.published', { count }) : t('template.saved'));
          navigateBack();
        },
        onError: (error) => showFormError(settingsForm, error),
      },
    );
  }, showInvalidToast);
  const submitTemplate = form.handleSubmit(() => submitSettings(), showInvalidToast);

  return (
    <Screen
      title={t(template ? 'template.edit' : 'template.create')}
      subtitle={club.name}
      footer={
        <Button
          label={t('common.save')}
          loading={save.isPending}
          onPress={() => void submitTemplate()}
        />
      }
    >
      {template?.repeatWeekly && template.scheduledThrough !== null && (
        <Banner
          icon="info"
          message={t('template.alreadyScheduled', {
            date: formatDate(template.scheduledThrough, language, 'day'),
          })}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="name"
          rules={NAME_RULES}
          label={t('template.name')}
          placeholder={t('template.namePlaceholder')}
          returnKeyType="done"
        />
        <WeeklyRepeatRow club={club} value={repeatWeekly.value} onChange={repeatWeekly.onChange} />
      </Card>
      {repeatWeekly.value && (
        <Field label={t('template.weekday')} error={weekday.fieldState.error?.message}>
          <SegmentedControl
            label={t('template.weekday')}
            options={WEEKDAYS.map((value) => ({
              value,
              label: formatDate(getSampleDay(value), language, 'weekday'),
            }))}
            value={weekday.field.value}
            onChange={weekday.field.onChange}
          />
        </Field>
      )}
      <SettingsFields form={settingsForm} />
      <DiscardGuard
        enabled={(isTemplateDirty || areSettingsDirty) && !save.isPending && !save.isSuccess}
      />
    </Screen>
  );
}

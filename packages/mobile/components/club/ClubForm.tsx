import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { createTextRules, showFormError } from '../../utils/form';
import { AreaField, type Area } from '../discovery/AreaField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Disclosure } from '../ui/Disclosure';
import { FormSwitchRow } from '../ui/FormSwitchRow';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { TimeZoneField } from './TimeZoneField';

export interface ClubDetails extends Area {
  name: string;
  isPublic: boolean;
  timeZone: string;
}

interface ClubFormValues extends Omit<ClubDetails, keyof Area> {
  area: Area;
}

interface ClubFormProps {
  title: string;
  submitLabel: string;
  initialDetails: ClubDetails;
  /** Shown once the time zone differs from that of `initialDetails`. */
  timeZoneWarning?: string;
  mutation: {
    mutateAsync: (details: ClubDetails) => Promise<Club>;
    isPending: boolean;
    isSuccess: boolean;
  };
  onSaved: (club: Club) => void;
}

export const NO_AREA: Area = { latitude: null, longitude: null, prefecture: null };

const NAME_RULES = createTextRules({ required: true, maxLength: 40 });
const CARD_SKELETON_HEIGHTS = [112, 272];

export function ClubFormSkeleton(): ReactElement[] {
  return CARD_SKELETON_HEIGHTS.map((height) => (
    <Skeleton key={height} shape="card" height={height} />
  ));
}

export function ClubForm({
  title,
  submitLabel,
  initialDetails,
  timeZoneWarning,
  mutation,
  onSaved,
}: ClubFormProps): ReactElement {
  const { t } = useTranslation();
  const { name, isPublic, timeZone, latitude, longitude, prefecture } = initialDetails;
  const form = useForm<ClubFormValues>({
    defaultValues: { name, isPublic, timeZone, area: { latitude, longitude, prefecture } },
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const isPublicSelected = useWatch({ control: form.control, name: 'isPublic' });
  const { field: areaField } = useController({ control: form.control, name: 'area' });
  const { field: timeZoneField } = useController({ control: form.control, name: 'timeZone' });
  const hasArea = areaField.value.latitude !== null || areaField.value.prefecture !== null;

  const submitClub = form.handleSubmit(({ area, ...values }) => {
    mutation
      .mutateAsync({ ...values, ...area })
      .then(onSaved, (error: unknown) => showFormError(form, error));
  });

  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} loading={mutation.isPending} onPress={submitClub} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          rules={NAME_RULES}
          label={t('club.form.name')}
          placeholder={t('club.form.namePlaceholder')}
          autoFocus={name === ''}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormSwitchRow
          control={form.control}
          name="isPublic"
          icon="public"
          title={t('club.form.isPublic')}
          subtitle={t('club.form.isPublicHint')}
        />
        {isPublicSelected && !hasArea && (
          <Banner tone="warning" message={t('club.form.areaMissing')} />
        )}
        <AreaField value={areaField.value} onChange={areaField.onChange} />
        {areaField.value.prefecture !== null && (
          <Button
            label={t('club.form.clearArea')}
            variant="text"
            tone="neutral"
            size="small"
            onPress={() => areaField.onChange(NO_AREA)}
          />
        )}
      </Card>
      <Disclosure hasError={errors.timeZone !== undefined}>
        <Card>
          <TimeZoneField
            value={timeZoneField.value}
            onChange={timeZoneField.onChange}
            error={errors.timeZone?.message}
          />
          {timeZoneWarning !== undefined && timeZoneField.value !== timeZone && (
            <Banner tone="warning" message={timeZoneWarning} />
          )}
        </Card>
      </Disclosure>
      <DiscardGuard enabled={isDirty && !mutation.isPending && !mutation.isSuccess} />
    </Screen>
  );
}

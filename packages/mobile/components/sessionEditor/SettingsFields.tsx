import type { ReactElement, ReactNode } from 'react';
import { Controller, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createIntegerRules, createTextRules } from '../../utils/form';
import type { SettingsFormValues } from '../../utils/sessionForm';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Disclosure } from '../ui/Disclosure';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { GameFormatFields } from './GameFormatFields';
import { TimeRangeFields } from './TimeRangeFields';

interface SettingsFieldsProps {
  form: UseFormReturn<SettingsFormValues>;
  recentVenues?: string[];
  /** Further fields under "More options". */
  children?: ReactNode;
}

const VENUE_RULES = createTextRules({ required: true, maxLength: 100 });
const NOTES_RULES = createTextRules({ maxLength: 1000 });
const CAPACITY_RULES = createIntegerRules({ min: 4, max: 200 });
const FEE_RULES = createIntegerRules({ min: 0, max: 100_000 });

/** The fields that a session and a template share. */
export function SettingsFields({
  form,
  recentVenues = [],
  children,
}: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const numberFieldStyle = useIsLargeText() ? styles.fullWidth : styles.half;
  const { control } = form;
  const { errors, defaultValues } = useFormState({ control });
  const typedVenue = useWatch({ control, name: 'venue' });
  const otherVenues = recentVenues.filter((venue) => venue !== typedVenue);

  return (
    <>
      <Card>
        <TimeRangeFields control={control} />
        <Column gap="sm">
          <FormTextField
            control={control}
            name="venue"
            rules={VENUE_RULES}
            label={t('session.fields.venue')}
            placeholder={t('session.editor.venuePlaceholder')}
            returnKeyType="done"
          />
          {otherVenues.length > 0 && (
            <Row wrap>
              {otherVenues.map((venue) => (
                <Chip
                  key={venue}
                  label={venue}
                  icon="history"
                  onPress={() =>
                    form.setValue('venue', venue, { shouldDirty: true, shouldValidate: true })
                  }
                />
              ))}
            </Row>
          )}
        </Column>
      </Card>
      <Card>
        <Controller
          control={control}
          name="courtCount"
          render={({ field }) => (
            <Stepper
              label={t('session.fields.courtCount')}
              value={field.value}
              onChange={field.onChange}
              min={1}
              max={10}
            />
          )}
        />
        <Row gap="md" align="flex-start" wrap>
          <FormTextField
            control={control}
            name="capacity"
            rules={CAPACITY_RULES}
            label={t('session.fields.capacity')}
            optional
            placeholder={t('session.editor.noLimit')}
            keyboardType="number-pad"
            style={numberFieldStyle}
          />
          <FormTextField
            control={control}
            name="fee"
            rules={FEE_RULES}
            label={t('session.fields.fee')}
            placeholder="0"
            prefix="¥"
            keyboardType="number-pad"
            style={numberFieldStyle}
          />
        </Row>
      </Card>
      <Disclosure
        initiallyExpanded={Boolean(defaultValues?.notes)}
        hasError={Boolean(errors.notes ?? errors.visitorFee)}
      >
        <Card>
          <FormTextField
            control={control}
            name="notes"
            rules={NOTES_RULES}
            label={t('session.fields.notes')}
            optional
            placeholder={t('session.editor.notesPlaceholder')}
            multiline
          />
          <FormTextField
            control={control}
            name="visitorFee"
            rules={FEE_RULES}
            label={t('session.fields.visitorFee')}
            optional
            hint={t('session.editor.visitorFeeHint')}
            prefix="¥"
            keyboardType="number-pad"
          />
          <GameFormatFields control={control} />
          {children}
        </Card>
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, fullWidth: { width: '100%' } });

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { DISPLAY_NAME_RULES } from '../../utils/displayName';
import { createIntegerRules } from '../../utils/form';
import { parseInteger } from '../../utils/text';
import { GenderField } from '../profile/GenderField';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

export interface MemberFormValues {
  displayName: string;
  gender: Schemas['Gender'];
  startingRating: string;
}

interface MemberFieldsProps {
  control: Control<MemberFormValues>;
}

const STARTING_RATING_RULES = createIntegerRules({ min: 1000, max: 2200 });
const LEVEL_PRESETS = [
  { level: 'beginner', rating: 1200 },
  { level: 'novice', rating: 1350 },
  { level: 'intermediate', rating: 1500 },
  { level: 'advanced', rating: 1700 },
] as const;

interface IdentityFieldsProps extends MemberFieldsProps {
  nameHint?: string;
}

export function IdentityFields({ control, nameHint }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'gender' });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={DISPLAY_NAME_RULES}
        label={t('roster.form.name')}
        hint={nameHint}
        autoComplete="off"
        enterKeyHint="done"
      />
      <GenderField
        value={field.value}
        onChange={field.onChange}
        hint={t('roster.form.genderHint')}
      />
    </>
  );
}

export function StartingRatingField({ control }: MemberFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'startingRating',
    rules: STARTING_RATING_RULES,
  });

  return (
    <Column gap="sm">
      <TextField
        label={t('roster.level.label')}
        hint={t('roster.level.hint')}
        error={fieldState.error?.message}
        inputMode="numeric"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      <Row wrap>
        {LEVEL_PRESETS.map(({ level, rating }) => (
          <Chip
            key={level}
            label={t(`roster.level.${level}`)}
            selected={parseInteger(field.value) === rating}
            onPress={() => field.onChange(String(rating))}
          />
        ))}
      </Row>
    </Column>
  );
}

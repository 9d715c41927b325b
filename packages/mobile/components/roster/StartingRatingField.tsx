import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createIntegerRules } from '../../utils/form';
import type { MemberFormValues } from '../../utils/memberForm';
import { parseInteger } from '../../utils/text';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

interface StartingRatingFieldProps {
  control: Control<MemberFormValues>;
}

const STARTING_RATING_RULES = createIntegerRules({ min: 1000, max: 2200 });
const LEVEL_PRESETS = [
  { level: 'beginner', rating: 1200 },
  { level: 'novice', rating: 1350 },
  { level: 'intermediate', rating: 1500 },
  { level: 'advanced', rating: 1700 },
] as const;

export function StartingRatingField({ control }: StartingRatingFieldProps): ReactElement {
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

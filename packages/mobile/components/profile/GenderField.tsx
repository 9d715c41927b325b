import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

const GENDERS = ['male', 'female', 'unspecified'] as const;

interface GenderFieldProps {
  value: Schemas['Gender'] | null;
  onChange: (value: Schemas['Gender']) => void;
  hint?: string;
  error?: string;
}

export function GenderField({ value, onChange, hint, error }: GenderFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Field label={t('common.gender.label')} hint={hint} error={error}>
      <SegmentedControl
        label={t('common.gender.label')}
        options={GENDERS.map((gender) => ({ value: gender, label: t(`common.gender.${gender}`) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SettingsFormValues } from '../../utils/sessionForm';
import { Field } from '../ui/Field';
import { FormSwitchRow } from '../ui/FormSwitchRow';
import { SegmentedControl } from '../ui/SegmentedControl';

interface GameFormatFieldsProps {
  control: Control<SettingsFormValues>;
}

const TARGET_POINTS = [21, 15, 11];

export function GameFormatFields({ control }: GameFormatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: targetPoints } = useController({ control, name: 'targetPoints' });

  return (
    <Field label={t('session.fields.targetPoints')}>
      <SegmentedControl
        label={t('session.fields.targetPoints')}
        options={TARGET_POINTS.map((points) => ({
          value: points,
          label: t('session.editor.points', { points }),
        }))}
        value={targetPoints.value}
        onChange={targetPoints.onChange}
      />
      <FormSwitchRow
        control={control}
        name="hasDeuce"
        title={t('session.fields.hasDeuce')}
        subtitle={t('session.editor.deuceHint')}
      />
    </Field>
  );
}

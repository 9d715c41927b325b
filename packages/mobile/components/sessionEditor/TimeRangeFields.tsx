import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shiftEndTime, type SettingsFormValues } from '../../utils/sessionForm';
import { Row } from '../ui/Stack';
import { TimeField } from '../ui/TimeField';

interface TimeRangeFieldsProps {
  control: Control<SettingsFormValues>;
}

export function TimeRangeFields({ control }: TimeRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startTime' });
  const end = useController({
    control,
    name: 'endTime',
    rules: {
      validate: (endTime, { startTime }) =>
        endTime > startTime || t('session.errors.not_after_start'),
    },
  });

  function changeStartTime(startTime: string): void {
    const range = { startTime: start.field.value, endTime: end.field.value };
    start.field.onChange(startTime);
    end.field.onChange(shiftEndTime(range, startTime));
  }

  return (
    <Row gap="md" align="flex-start">
      <TimeField
        label={t('session.fields.startTime')}
        value={start.field.value}
        onChange={changeStartTime}
        error={start.fieldState.error?.message}
        style={styles.half}
      />
      <TimeField
        label={t('session.fields.endTime')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

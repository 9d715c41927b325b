import { useState, type ReactElement } from 'react';

import { formatTime } from '../../utils/formatDate';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { TimePickerSheet } from './TimePickerSheet';

interface TimeFieldProps extends Omit<FieldProps, 'children'> {
  /** `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon="time"
        value={formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      <TimePickerSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

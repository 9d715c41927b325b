import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange' | 'padded'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...row
}: FormSwitchRowProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} padded={false} value={field.value} onChange={field.onChange} />;
}

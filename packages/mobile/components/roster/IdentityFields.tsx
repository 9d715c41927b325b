import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Schemas } from '../../services/api/types';
import { DISPLAY_NAME_RULES } from '../../utils/displayName';
import { GenderField } from '../profile/GenderField';
import { FormTextField } from '../ui/FormTextField';

export interface IdentityValues {
  displayName: string;
  /** Null until one is chosen. */
  gender: Schemas['Gender'] | null;
}

interface IdentityFieldsProps<Values extends IdentityValues> {
  control: Control<Values>;
  nameLabel: string;
  nameHint?: string;
  namePlaceholder?: string;
  genderHint?: string;
  /** Lets the keyboard suggest the name of the phone's owner. */
  isOwnName?: boolean;
}

/** The name and gender of an account, a name-only member or a guest. */
export function IdentityFields<Values extends IdentityValues>({
  control,
  nameLabel,
  nameHint,
  namePlaceholder,
  genderHint,
  isOwnName = false,
}: IdentityFieldsProps<Values>): ReactElement {
  // `Control` is invariant, and its field types cannot be derived from a type parameter's bound.
  const identityControl = control as unknown as Control<IdentityValues>;
  const { field: gender } = useController({ control: identityControl, name: 'gender' });

  return (
    <>
      <FormTextField
        control={identityControl}
        name="displayName"
        rules={DISPLAY_NAME_RULES}
        label={nameLabel}
        hint={nameHint}
        placeholder={namePlaceholder}
        autoComplete={isOwnName ? 'nickname' : 'off'}
        enterKeyHint="done"
      />
      <GenderField value={gender.value} onChange={gender.onChange} hint={genderHint} />
    </>
  );
}

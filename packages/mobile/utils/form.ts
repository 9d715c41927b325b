import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../locales/i18n';
import { formatNumber } from './formatNumber';
import { countCharacters, parseInteger } from './text';
import { showErrorToast } from './toast';
import { translateFieldErrors } from './translateError';

/** The `rules` of a text field: `validate` returns true or the message to show. */
export interface FieldRules {
  validate: (text: string) => string | true;
}

interface TextLimits {
  maxLength: number;
  required?: boolean;
}

interface IntegerLimits {
  min: number;
  max: number;
  required?: boolean;
}

export function createTextRules({ maxLength, required = false }: TextLimits): FieldRules {
  return {
    validate: (text) => {
      const length = countCharacters(text.trim());
      if (length === 0) return !required || i18n.t('errors.required');
      return (
        length <= maxLength ||
        i18n.t('common.validation.maxLength', { max: formatNumber(maxLength) })
      );
    },
  };
}

export function createIntegerRules({ min, max, required = false }: IntegerLimits): FieldRules {
  return {
    validate: (text) => {
      if (text.trim() === '') return !required || i18n.t('errors.required');
      const value = parseInteger(text);
      return (
        (value !== null && value >= min && value <= max) ||
        i18n.t('common.validation.integerRange', { min: formatNumber(min), max: formatNumber(max) })
      );
    },
  };
}

/** Shows the field errors of `error` beside their fields in `form`, and any other error as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const values = form.getValues();
  const messages = Object.entries(translateFieldErrors(error)).filter(([field]) => field in values);
  for (const [field, message] of messages) {
    form.setError(field as Path<Values>, { type: 'server', message }, { shouldFocus: true });
  }
  if (messages.length === 0) showErrorToast(error);
}

import { i18n } from '../locales/i18n';
import type { FieldRules } from './form';
import { normalizeCode } from './text';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const CODE_PATTERN = /^\d{8}$/;

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim();
}

export const EMAIL_RULES: FieldRules = {
  validate: (text) => EMAIL_PATTERN.test(normalizeEmail(text)) || i18n.t('auth.email.invalid'),
};

export const SIGN_IN_CODE_RULES: FieldRules = {
  validate: (text) => CODE_PATTERN.test(normalizeCode(text)) || i18n.t('auth.code.invalid'),
};

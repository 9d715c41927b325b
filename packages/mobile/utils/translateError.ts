import { i18n, resolveLanguage, translations } from '../locales/i18n';

interface CodedError {
  code: string;
  fieldErrors?: Record<string, string> | null;
}

function isCodedError(error: unknown): error is CodedError {
  return typeof error === 'object' && error !== null && 'code' in error;
}

function findMessage(code: string): string | undefined {
  const areas = translations[resolveLanguage(i18n.language)];
  const areaMessages = Object.values(areas).map((area) => ('errors' in area ? area.errors : {}));
  const catalogues: Record<string, string>[] = [areas.errors, ...areaMessages];
  return catalogues.find((messages) => code in messages)?.[code];
}

/** Looks up `error.code` in the shared `errors` area, then in each area's `errors` section. */
export function translateError(error: unknown): string {
  return (isCodedError(error) ? findMessage(error.code) : undefined) ?? i18n.t('errors.unknown');
}

/** Returns a message per field. A `<field>_<code>` entry takes precedence over a `<code>` entry. */
export function translateFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = isCodedError(error) ? (error.fieldErrors ?? {}) : {};
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([field, code]) => [
      field,
      findMessage(`${field}_${code}`) ?? findMessage(code) ?? i18n.t('errors.invalid'),
    ]),
  );
}

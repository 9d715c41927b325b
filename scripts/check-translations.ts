import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ja } from '../packages/mobile/locales/ja';
import { runScript } from './support/commands';
import { MOBILE_DIRECTORY, SERVER_DIRECTORY } from './support/paths';

const SOURCE_DIRECTORIES = [
  'adapters',
  'app',
  'components',
  'constants',
  'hooks',
  'services',
  'utils',
];
const PLURAL_SUFFIX = /_(one|other)$/;
/** A template literal that starts like a key, such as `titles.${key}.name`. */
const KEY_TEMPLATE = /`([a-z]\w*\.[\w.]*\$\{[^`]*)`/g;
const ERROR_KEY = /(?:^|\.)errors\.(\w+)$/;
/** The server's constructors of an error, each with the code that it takes as a literal. */
const SERVER_ERROR_CODES = [
  /(?:AppError|Self)::(?:unauthorized|forbidden|not_found|conflict|unprocessable|unavailable)\(\s*"(?<code>\w+)"/g,
  /(?:AppError|Self)::new\([^,;]+,\s*"(?<code>\w+)"/g,
  /(?:AppError|Self)::invalid_field\(\s*"?(?<field>[^,"]+)"?,\s*"(?<code>\w+)"/g,
  /garde::Error::new\(\s*"(?<code>\w+)"/g,
];

function readSources(directory: string, extensionPattern: RegExp): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => extensionPattern.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

function listKeys(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(PLURAL_SUFFIX, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** The pattern also matches the keys under it, which `returnObjects` reads as a group. */
function convertTemplateToPattern(template: string): RegExp {
  const literalParts = template.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${literalParts.join('[^.]+')}(\\.|$)`);
}

/** An error code is used when either side names it. A field's code may be `<field>_<code>`. */
function isErrorCodeUsed(code: string, source: string): boolean {
  const candidates = [code, code.slice(code.indexOf('_') + 1)];
  return candidates.some((candidate) => new RegExp(`["']${candidate}["']`).test(source));
}

function findUnusedKeys(keys: string[], appSource: string, serverSource: string): string[] {
  const keyPatterns = [...appSource.matchAll(KEY_TEMPLATE)].map(([, template = '']) =>
    convertTemplateToPattern(template),
  );
  return keys.filter((key) => {
    if (appSource.includes(`'${key}'`) || appSource.includes(`"${key}"`)) return false;
    if (keyPatterns.some((pattern) => pattern.test(key))) return false;
    const errorCode = ERROR_KEY.exec(key)?.[1];
    return errorCode === undefined || !isErrorCodeUsed(errorCode, appSource + serverSource);
  });
}

function findUntranslatedCodes(keys: string[], serverSource: string): string[] {
  const translatedCodes = new Set(keys.map((key) => ERROR_KEY.exec(key)?.[1]));
  return SERVER_ERROR_CODES.flatMap((pattern) => {
    const matches = [...serverSource.matchAll(pattern)];
    if (matches.length === 0) throw new Error(`The server source has no match for ${pattern}`);
    return matches.flatMap(({ groups: { field, code = '' } = {} }) =>
      translatedCodes.has(code) || translatedCodes.has(`${field}_${code}`) ? [] : [code],
    );
  });
}

/** `tsc` checks the rest: that each key in use exists, and that both languages have the same keys. */
async function checkTranslations(): Promise<void> {
  const appSource = SOURCE_DIRECTORIES.map((name) =>
    readSources(path.join(MOBILE_DIRECTORY, name), /\.tsx?$/),
  ).join('\n');
  const serverSource = readSources(path.join(SERVER_DIRECTORY, 'src'), /\.rs$/);
  const keys = listKeys(ja);

  const problems = new Set([
    ...findUnusedKeys(keys, appSource, serverSource).map((key) => `Unused translation key: ${key}`),
    ...findUntranslatedCodes(keys, serverSource).map(
      (code) =>
        `Server error code without an entry in any \`errors\` section of the locales: ${code}`,
    ),
  ]);
  if (problems.size > 0) throw new Error([...problems].join('\n'));
}

runScript(checkTranslations);

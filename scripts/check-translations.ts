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

/** `tsc` checks the reverse: that each key in use exists, and that both languages have the same keys. */
async function checkTranslations(): Promise<void> {
  const appSource = SOURCE_DIRECTORIES.map((name) =>
    readSources(path.join(MOBILE_DIRECTORY, name), /\.tsx?$/),
  ).join('\n');
  const allSource = appSource + readSources(path.join(SERVER_DIRECTORY, 'src'), /\.rs$/);
  const keyPatterns = [...appSource.matchAll(KEY_TEMPLATE)].map(([, template = '']) =>
    convertTemplateToPattern(template),
  );

  const unusedKeys = [...new Set(listKeys(ja))].filter((key) => {
    if (appSource.includes(`'${key}'`) || appSource.includes(`"${key}"`)) return false;
    if (keyPatterns.some((pattern) => pattern.test(key))) return false;
    const errorCode = /(?:^|\.)errors\.(\w+)$/.exec(key)?.[1];
    return errorCode === undefined || !isErrorCodeUsed(errorCode, allSource);
  });
  if (unusedKeys.length > 0) throw new Error(`Unused translation keys:\n${unusedKeys.join('\n')}`);
}

runScript(checkTranslations);

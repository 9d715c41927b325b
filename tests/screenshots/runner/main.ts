import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { runScript } from '../../../scripts/support/commands';
import { ROOT_DIRECTORY } from '../../../scripts/support/paths';
import { getLaunchOptions } from '../../support/browser';
import { signInTestUser } from '../../support/builders';
import { startTestServer } from '../../support/testServer';
import { createTranslator } from '../../support/translator';
import { exportWebPreview, serveWebPreview } from '../../support/webPreview';
import { captureScene, type Variant } from './captureScene';
import type { Scene } from './scene';
import { STATES } from './states';

const SCENE_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const EVERY_VALUE = {
  language: 'ja,en',
  theme: 'light,dark',
  width: '390,360,834',
  state: STATES.join(','),
};

// Usage: screenshots [filter...] [--all] [--language ja,en] [--theme dark] [--width 360]
//                    [--state loading,error,offline] [--skip-export]
const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    theme: { type: 'string' },
    width: { type: 'string' },
    state: { type: 'string' },
    all: { type: 'boolean' },
    'skip-export': { type: 'boolean' },
  },
});

function getValues(option: keyof typeof EVERY_VALUE) {
  const everyValue = EVERY_VALUE[option].split(',');
  return options[option]?.split(',') ?? (options.all ? everyValue : everyValue.slice(0, 1));
}

function listVariants() {
  const appearances = getValues('width').flatMap((width) =>
    getValues('theme').map((theme) => ({ theme, width: Number(width) })),
  );
  return getValues('language').flatMap((language) =>
    getValues('state').map((state) => ({ language, state, appearances }) as Variant),
  );
}

/** Names each scene `<file>-<name>`, and keeps those whose name contains one of `filters`. */
async function loadScenes() {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith('.ts'))) {
    const module = await import(path.join(SCENE_DIRECTORY, fileName));
    const area = path.basename(fileName, '.ts');
    scenes.push(
      ...module.scenes.map((scene: Scene) => ({ ...scene, name: `${area}-${scene.name}` })),
    );
  }
  return scenes.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
}

async function captureScreenshots() {
  const scenes = await loadScenes();
  const [stopTestServer] = await Promise.all([
    startTestServer({ databaseSuffix: 'screenshots', isSeeded: true }),
    options['skip-export'] || exportWebPreview(),
  ]);
  const stopWebPreview = await serveWebPreview();
  const browser = await chromium.launch(getLaunchOptions());
  const [organiser, member, visitor] = await Promise.all(
    ['organiser', 'member', 'visitor'].map((name) => signInTestUser(`${name}@example.com`)),
  );

  for (const variant of listVariants()) {
    const context = { organiser, member, visitor, t: createTranslator(variant.language) };
    // An interaction needs the loaded screen, so such a scene has only its full state.
    for (const scene of scenes.filter(({ interact }) => variant.state === 'full' || !interact)) {
      try {
        await captureScene(browser, scene, variant, context, OUTPUT_DIRECTORY);
        console.log(`Captured ${scene.name} (${variant.language}, ${variant.state})`);
      } catch (error) {
        console.error(`Scene ${scene.name} failed: ${error}`);
        process.exitCode = 1;
      }
    }
  }

  await browser.close();
  stopWebPreview();
  await stopTestServer();
}

runScript(captureScreenshots);

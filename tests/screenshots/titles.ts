import type { Page } from '@playwright/test';

import { createPlayedClub } from '../support/games';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';

function openTitlesAfter(results: string): Scene['start'] {
  return async () => ({ path: '/titles', user: (await createPlayedClub(results)).organiser });
}

function openFirstWinSheet(page: Page, { t }: SceneContext): Promise<void> {
  return pressButton(page, t('titles.catalogue.first_win.name'));
}

export const scenes: Scene[] = [
  { name: 'list', start: '/titles', height: 1700 },
  { name: 'sheet', start: '/titles', interact: openFirstWinSheet },
  { name: 'sheet-locked', start: openTitlesAfter('W'), interact: openFirstWinSheet },
  { name: 'empty', start: openTitlesAfter('') },
];

import type { Page } from '@playwright/test';

import { setProExpiry } from '../support/builders';
import { createPlayedClub } from '../support/games';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';

/** The previous year exists only when the seeded months span a new year. */
async function selectFirstYear(page: Page, { t }: SceneContext) {
  const button = page.getByRole('button', { name: t('reports.period.previous'), disabled: false });
  if (await button.isVisible()) await button.click();
}

function openWithoutGames(path: string, { isPro }: { isPro: boolean }): Scene['start'] {
  return async () => {
    const { organiser } = await createPlayedClub('');
    if (isPro) await setProExpiry(organiser);
    return { path, user: organiser };
  };
}

export const scenes: Scene[] = [
  { name: 'overview', start: '/statistics', height: 1700 },
  {
    name: 'goal',
    start: openWithoutGames('/statistics', { isPro: true }),
    interact: (page, { t }) => pressButton(page, t('statistics.goal.set')),
  },
  { name: 'empty', start: openWithoutGames('/statistics', { isPro: true }) },
  { name: 'locked', start: openWithoutGames('/statistics', { isPro: false }) },
  {
    name: 'hidden-ratings',
    async start() {
      const { organiser, club } = await createPlayedClub('WLW');
      await setProExpiry(organiser);
      await organiser.put(`/clubs/${club.id}/monthly-goal`, { metric: 'wins', target: 2 });
      await organiser.patch(`/clubs/${club.id}`, { hideRatings: true });
      return { path: '/statistics', user: organiser };
    },
  },
  { name: 'year', start: '/statistics/year' },
  { name: 'year-empty', start: openWithoutGames('/statistics/year', { isPro: true }) },
  { name: 'year-first', start: '/statistics/year', interact: selectFirstYear },
];

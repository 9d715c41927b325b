import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestUser } from '../../support/builders';

export interface SceneContext {
  /** The seeded accounts. Scenes that change data should build their own with the test builders. */
  organiser: TestUser;
  member: TestUser;
  visitor: TestUser;
  /** Translates into the language of the capture. */
  t: TFunction;
}

interface SceneStart {
  path: string;
  /** Defaults to the seeded organiser. Null is signed out. */
  user?: TestUser | null;
}

/** Each file in `tests/screenshots` exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /** A path to open as the seeded organiser, or a function that prepares the data. */
  start: string | ((context: SceneContext) => SceneStart | Promise<SceneStart>);
  /** Runs once the screen has loaded, for example to open a sheet. */
  interact?: (page: Page, context: SceneContext) => Promise<unknown>;
  /** A viewport height above the default 844, to show a long screen whole. */
  height?: number;
}

import type { ja } from '../ja';
import { account } from './account';
import { auth } from './auth';
import { avatar } from './avatar';
import { board } from './board';
import { club } from './club';
import { common } from './common';
import { discovery } from './discovery';
import { dues } from './dues';
import { errors } from './errors';
import { fees } from './fees';
import { home } from './home';
import { notifications } from './notifications';
import { offline } from './offline';
import { pro } from './pro';
import { profile } from './profile';
import { ranking } from './ranking';
import { reports } from './reports';
import { roster } from './roster';
import { scoring } from './scoring';
import { session } from './session';
import { settings } from './settings';
import { shell } from './shell';
import { statistics } from './statistics';
import { template } from './template';
import { titles } from './titles';
import { visitors } from './visitors';

/** Typed as `ja`, so a key that is missing in English fails type checking. */
export const en: typeof ja = {
  account,
  auth,
  avatar,
  board,
  club,
  common,
  discovery,
  dues,
  errors,
  fees,
  home,
  notifications,
  offline,
  pro,
  profile,
  ranking,
  reports,
  roster,
  scoring,
  session,
  settings,
  shell,
  statistics,
  template,
  titles,
  visitors,
};

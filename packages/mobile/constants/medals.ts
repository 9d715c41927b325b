import type { titles } from '../locales/ja/titles';
import type { ColorName } from './colors';
import type { IconName } from './icons';

export type TitleKey = keyof typeof titles.catalogue;

interface MedalDesign {
  icon: IconName;
  color: ColorName;
}

/** A family of titles shares a colour; each title has its own emblem. */
export const medals: Record<TitleKey, MedalDesign> = {
  first_game: { icon: 'sprout', color: 'medalGreen' },
  games_10: { icon: 'shuttle', color: 'medalGreen' },
  games_50: { icon: 'flag', color: 'medalGreen' },
  games_100: { icon: 'shield', color: 'medalGreen' },
  games_500: { icon: 'mountain', color: 'medalGreen' },
  first_win: { icon: 'trophy', color: 'medalTeal' },
  wins_10: { icon: 'star', color: 'medalTeal' },
  wins_50: { icon: 'medal', color: 'medalTeal' },
  wins_200: { icon: 'crown', color: 'medalTeal' },
  win_streak_3: { icon: 'lightning', color: 'medalAmber' },
  win_streak_5: { icon: 'fire', color: 'medalAmber' },
  win_streak_10: { icon: 'rocket', color: 'medalAmber' },
  first_upset: { icon: 'swords', color: 'medalViolet' },
  upsets_5: { icon: 'diamond', color: 'medalViolet' },
  sessions_10: { icon: 'calendarCheck', color: 'medalBlue' },
  sessions_50: { icon: 'trophyStar', color: 'medalBlue' },
  partners_10: { icon: 'handshake', color: 'medalRose' },
  mixed_wins_10: { icon: 'sparkles', color: 'medalRose' },
  deuce_wins_3: { icon: 'bullseye', color: 'medalOrange' },
  session_games_8: { icon: 'run', color: 'medalBlue' },
  wide_margin_win: { icon: 'party', color: 'medalOrange' },
  cap_point_win: { icon: 'infinity', color: 'medalOrange' },
  loss_streak_ended: { icon: 'sunrise', color: 'medalAmber' },
  partner_wins_10: { icon: 'heart', color: 'medalRose' },
  close_losses_5: { icon: 'moon', color: 'medalViolet' },
  alternating_6: { icon: 'balance', color: 'medalBlue' },
};

import { fillPath, GOLD, strokePath, traceSparkle, traceStar, WHITE, type Shape } from './shapes';

const SHIELD = 'M12 1L21.5 5V12.5C21.5 17.5 17.5 21.3 12 23C6.5 21.3 2.5 17.5 2.5 12.5V5Z';
const SHIELD_RIGHT_HALF = 'M12 1L21.5 5V12.5C21.5 17.5 17.5 21.3 12 23Z';
const SHIELD_RIM =
  'M12 2.9L19.8 6.2V12.5C19.8 16.4 16.7 19.6 12 21.2C7.3 19.6 4.2 16.4 4.2 12.5V6.2Z';
const SHUTTLE =
  'M7.5 7.2L10.2 14H13.8L16.5 7.2L14 8.2L12 6.2L10 8.2ZM10.2 14.9H13.8V15.9A1.8 1.8 0 0 1 10.2 15.9Z';

function drawBadge(
  lightColor: string,
  darkColor: string,
  emblem: Shape[],
  rimColor?: string,
): Shape[] {
  return [
    fillPath(SHIELD, lightColor),
    fillPath(SHIELD_RIGHT_HALF, darkColor),
    rimColor ? strokePath(SHIELD_RIM, rimColor, 0.9) : strokePath(SHIELD_RIM, WHITE, 0.6, 0.35),
    ...emblem,
  ];
}

/** 24 × 24 shields. Each tier has its own emblem, so that colour is not the only difference. */
export const TIER_BADGES = {
  beginner: drawBadge('#86C98A', '#4D9F5A', [
    fillPath(
      'M11.6 13C8 13.4 6.6 11.2 6.7 8.8C9.8 8.5 11.7 10 11.6 13ZM12.4 11.6C12.2 8.4 14.2 6.8 17.3 7C17.5 9.8 15.8 11.8 12.4 11.6Z',
      WHITE,
    ),
    strokePath('M12 11.5V17', WHITE, 1.4),
  ]),
  bronze: drawBadge('#D9915B', '#9A5B2E', [strokePath('M8 13.8L12 10L16 13.8', WHITE, 2.2)]),
  silver: drawBadge('#A9B6C8', '#7C8BA0', [
    strokePath('M8 11.3L12 7.7L16 11.3M8 15.8L12 12.2L16 15.8', WHITE, 2),
  ]),
  gold: drawBadge('#FBBF24', '#D97706', [fillPath(traceStar(12, 12, 5.8, 2.7), WHITE)]),
  platinum: drawBadge('#2DD4BF', '#0D9488', [fillPath(SHUTTLE, WHITE)]),
  diamond: drawBadge('#60A5FA', '#2563EB', [
    fillPath('M9 7.5H15L17.5 10.6H6.5ZM6.6 11.4H17.4L12 17.8Z', WHITE),
  ]),
  master: drawBadge('#A78BFA', '#7C3AED', [
    fillPath(
      'M7.4 14L6.4 8L9.6 10.4L12 6.4L14.4 10.4L17.6 8L16.6 14ZM7.5 14.9H16.5V16.4H7.5Z',
      WHITE,
    ),
  ]),
  legend: drawBadge(
    '#FB7185',
    '#E11D48',
    [
      fillPath(
        'M12.3 5.2C13 8.4 16.5 9.8 16.5 13.6A4.5 4.5 0 0 1 7.5 13.6C7.5 11.8 8.3 10.5 9.4 9.5C9.6 10.4 10 10.9 10.5 11.1C10.2 8.8 10.8 6.8 12.3 5.2Z',
        WHITE,
      ),
      fillPath(traceSparkle(12, 14.3, 2.8), '#E11D48'),
    ],
    GOLD,
  ),
} satisfies Record<string, Shape[]>;

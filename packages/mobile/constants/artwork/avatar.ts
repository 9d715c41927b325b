import { ACCESSORIES, type AccessorySlot } from './avatarAccessories';
import { HAIR_COLORS, SKIN_TONES } from './avatarColors';
import { FRINGE_UNDER_CAP, HAIRSTYLES } from './avatarHair';
import { OUTFITS } from './avatarOutfits';
import {
  BLACK,
  fillPath,
  INK,
  strokePath,
  traceCircle,
  traceEllipse,
  WHITE,
  type Shape,
} from './shapes';

export interface AvatarKeys {
  hair: string;
  hairColor: string;
  skin: string;
  outfit: string;
  parts: string[];
}

export const AVATAR_VIEW_BOX = '0 -3 100 100';

const BACKGROUND = 'M0 -3H100V100H0Z';
const NECK = 'M43 66H57V78L50 86L43 78Z';
const NECK_SHADOW = fillPath('M43 66H57V75Q50 78 43 75Z', BLACK, 0.1);
const HEAD = `M26 44C26 28 36 21 50 21S74 28 74 44V50C74 64 63 72 50 72S26 64 26 50Z${traceCircle(26, 51, 4.5)}${traceCircle(74, 51, 4.5)}`;
const FACIAL_FEATURES = [
  fillPath(traceEllipse(40, 50, 2.7, 3.5) + traceEllipse(60, 50, 2.7, 3.5), INK),
  fillPath(traceCircle(41, 48.7, 1) + traceCircle(61, 48.7, 1), WHITE),
  fillPath(traceEllipse(34, 58, 4, 2.5) + traceEllipse(66, 58, 4, 2.5), '#F43F5E', 0.22),
  strokePath('M45 60.5Q50 65.5 55 60.5', '#7F2A28', 2),
];

/** A newer app version may have saved a key that this one lacks: the first entry replaces it. */
function getOrDefault<Value>(table: Record<string, Value>, key: string): Value {
  return table[key] ?? (Object.values(table)[0] as Value);
}

/** Returns the avatar's layers from back to front, in the coordinates of `AVATAR_VIEW_BOX`. */
export function drawAvatar(avatar: AvatarKeys): Shape[] {
  const hairstyle = getOrDefault(HAIRSTYLES, avatar.hair);
  const hairColor = getOrDefault(HAIR_COLORS, avatar.hairColor);
  const skinTone = getOrDefault(SKIN_TONES, avatar.skin);
  const outfit = getOrDefault(OUTFITS, avatar.outfit);
  const accessories = avatar.parts.map((key) => ACCESSORIES[key]);
  const drawSlot = (slot: AccessorySlot): Shape[] =>
    accessories.find((accessory) => accessory?.slot === slot)?.draw(hairColor) ?? [];
  const isHairUnderCap = avatar.parts.includes('cap') && avatar.hair !== 'bald';

  return [
    fillPath(BACKGROUND, outfit.background),
    ...drawSlot('backdrop'),
    ...(hairstyle.back?.(hairColor) ?? []),
    ...outfit.torso,
    fillPath(NECK, skinTone),
    NECK_SHADOW,
    ...outfit.collar,
    ...drawSlot('neck'),
    fillPath(HEAD, skinTone),
    ...FACIAL_FEATURES,
    ...drawSlot('cheeks'),
    ...drawSlot('chin'),
    ...(isHairUnderCap ? [fillPath(FRINGE_UNDER_CAP, hairColor)] : hairstyle.front(hairColor)),
    ...drawSlot('eyes'),
    ...drawSlot('head'),
    ...drawSlot('fringe'),
    ...drawSlot('racket'),
  ];
}

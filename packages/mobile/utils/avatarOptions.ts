import catalogue from '@hanewa/shared/avatar-parts.json';

import type { AvatarKeys } from '../constants/artwork/avatar';
import { ACCESSORIES } from '../constants/artwork/avatarAccessories';

export type AvatarCategory = keyof AvatarKeys;

export interface AvatarOption {
  key: string;
  isPro: boolean;
}

export const AVATAR_OPTIONS: Record<AvatarCategory, AvatarOption[]> = catalogue;

export const AVATAR_CATEGORIES = Object.keys(AVATAR_OPTIONS) as AvatarCategory[];

const ACCESSORY_PROBABILITY = 0.5;
/** A random avatar is offered before the gender is known. */
const NON_RANDOM_KEYS = ['beard'];

export function isOptionSelected(
  avatar: AvatarKeys,
  category: AvatarCategory,
  key: string,
): boolean {
  return category === 'parts' ? avatar.parts.includes(key) : avatar[category] === key;
}

/** An accessory replaces the one that occupies its slot. */
export function applyOption(avatar: AvatarKeys, category: AvatarCategory, key: string): AvatarKeys {
  if (category !== 'parts') return { ...avatar, [category]: key };
  const otherParts = avatar.parts.filter(
    (part) => ACCESSORIES[part]?.slot !== ACCESSORIES[key]?.slot,
  );
  return { ...avatar, parts: [...otherParts, key] };
}

/** Only accessories can be deselected. */
export function toggleOption(
  avatar: AvatarKeys,
  category: AvatarCategory,
  key: string,
): AvatarKeys {
  return category === 'parts' && avatar.parts.includes(key)
    ? { ...avatar, parts: avatar.parts.filter((part) => part !== key) }
    : applyOption(avatar, category, key);
}

export function createRandomAvatar(isPro: boolean): AvatarKeys {
  const pickKey = (category: AvatarCategory): string => {
    const options = AVATAR_OPTIONS[category].filter(
      (option) => (isPro || !option.isPro) && !NON_RANDOM_KEYS.includes(option.key),
    );
    return (options[Math.floor(Math.random() * options.length)] as AvatarOption).key;
  };
  return {
    hair: pickKey('hair'),
    hairColor: pickKey('hairColor'),
    skin: pickKey('skin'),
    outfit: pickKey('outfit'),
    parts: Math.random() < ACCESSORY_PROBABILITY ? [pickKey('parts')] : [],
  };
}

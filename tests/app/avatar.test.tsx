import { drawAvatar } from '@hanewa/mobile/constants/artwork/avatar';
import { avatar as englishTexts } from '@hanewa/mobile/locales/en/avatar';
import {
  applyOption,
  AVATAR_CATEGORIES,
  AVATAR_OPTIONS,
  createRandomAvatar,
  toggleOption,
} from '@hanewa/mobile/utils/avatarOptions';

const DEFAULT_AVATAR = {
  hair: 'short',
  hairColor: 'black',
  skin: 'light',
  outfit: 'tealJersey',
  parts: [],
};

test.each(AVATAR_CATEGORIES)('every %s option has its own drawing', (category) => {
  const drawings = AVATAR_OPTIONS[category].map(({ key }) =>
    JSON.stringify(drawAvatar(applyOption(DEFAULT_AVATAR, category, key))),
  );
  const unknownDrawing = JSON.stringify(
    drawAvatar(applyOption(DEFAULT_AVATAR, category, 'unknown')),
  );

  // Only the default option may look like an unknown key, and no part is a default.
  expect(new Set([...drawings, unknownDrawing]).size).toBe(
    drawings.length + (category === 'parts' ? 1 : 0),
  );
});

test.each(AVATAR_CATEGORIES)('every %s option has a name', (category) => {
  expect(Object.keys(englishTexts.options[category])).toEqual(
    AVATAR_OPTIONS[category].map(({ key }) => key),
  );
});

test('unknown keys draw the default avatar', () => {
  const avatar = { hair: 'new', hairColor: 'new', skin: 'new', outfit: 'new', parts: ['new'] };

  expect(drawAvatar(avatar)).toEqual(drawAvatar(DEFAULT_AVATAR));
});

test('a part replaces only the part in its slot', () => {
  const avatar = { ...DEFAULT_AVATAR, parts: ['roundGlasses', 'towel'] };

  expect(toggleOption(avatar, 'parts', 'squareGlasses').parts).toEqual(['towel', 'squareGlasses']);
});

test('choosing a worn part removes it', () => {
  expect(toggleOption({ ...DEFAULT_AVATAR, parts: ['towel'] }, 'parts', 'towel').parts).toEqual([]);
});

test('a shuffle without PRO never picks a PRO option', () => {
  const proKeys = AVATAR_CATEGORIES.flatMap((category) =>
    AVATAR_OPTIONS[category].filter(({ isPro }) => isPro).map(({ key }) => key),
  );

  const pickedKeys = Array.from({ length: 200 }, () =>
    Object.values(createRandomAvatar(false)),
  ).flat(2);

  expect(pickedKeys.filter((key) => proKeys.includes(key))).toEqual([]);
});

test('a shuffle never picks the beard', () => {
  const pickedParts = Array.from({ length: 500 }, () => createRandomAvatar(true).parts).flat();

  expect(pickedParts).not.toContain('beard');
});

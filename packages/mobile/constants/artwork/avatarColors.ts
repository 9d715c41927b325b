export const HAIR_COLORS: Record<string, string> = {
  black: '#1F2937',
  darkBrown: '#3F2A20',
  brown: '#5B3A29',
  chestnut: '#7C3B24',
  caramel: '#D9772B',
  blond: '#E3B04B',
  gray: '#8793A5',
  white: '#BEC6D4',
  pink: '#F472A6',
  blue: '#3B6FE0',
  mint: '#2FBFA0',
  violet: '#8B6BE0',
};

export const SKIN_TONES: Record<string, string> = {
  light: '#FCD9BD',
  fair: '#FEE8D6',
  medium: '#F2C29B',
  tan: '#D9A074',
  brown: '#B97A50',
  deep: '#94603C',
};

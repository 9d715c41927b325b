import catalogue from '@hanewa/shared/prefectures.json';

export type PrefectureEntry = (typeof catalogue)[number];

const REGIONS = [
  { region: 'hokkaidoTohoku', firstKey: 'hokkaido' },
  { region: 'kanto', firstKey: 'ibaraki' },
  { region: 'chubu', firstKey: 'niigata' },
  { region: 'kinki', firstKey: 'mie' },
  { region: 'chugokuShikoku', firstKey: 'tottori' },
  { region: 'kyushuOkinawa', firstKey: 'fukuoka' },
] as const;

interface RegionGroup {
  region: (typeof REGIONS)[number]['region'];
  entries: PrefectureEntry[];
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds width, case, katakana, separators and the romanisations of a long "o". */
function normalizeSpelling(spelling: string): string {
  return spelling
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]/g, '')
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[ōô]|o[ouh]/g, 'o');
}

/** Lists the prefectures whose name starts with `text`, or that `text` names with a suffix. */
export function searchPrefectures(text: string): PrefectureEntry[] {
  const query = normalizeSpelling(text);
  return catalogue.filter((entry) =>
    [entry.name, entry.reading, entry.key].some(
      (spelling) => spelling.startsWith(query) || query.startsWith(spelling),
    ),
  );
}

/** The catalogue is in JIS order, in which each region is a contiguous range. */
export function groupByRegion(entries: PrefectureEntry[]): RegionGroup[] {
  const startIndexes = REGIONS.map(({ firstKey }) =>
    catalogue.findIndex(({ key }) => key === firstKey),
  );
  return REGIONS.map(({ region }, index) => ({
    region,
    entries: catalogue
      .slice(startIndexes[index], startIndexes[index + 1])
      .filter((entry) => entries.includes(entry)),
  })).filter((group) => group.entries.length > 0);
}

export function findPrefecture(key: string): PrefectureEntry | undefined {
  return catalogue.find((entry) => entry.key === key);
}

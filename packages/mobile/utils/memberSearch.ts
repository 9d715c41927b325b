const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Forms of kanji that family names use and keyboards rarely offer. */
const COMMON_KANJI_FORMS: Record<string, string> = {
  髙: '高',
  﨑: '崎',
  𠮷: '吉',
  邊: '辺',
  邉: '辺',
  濵: '浜',
};

/** Returns a key that ignores spaces, case, character width and the choice of kana. */
export function getSearchKey(name: string): string {
  return Array.from(
    name.normalize('NFKC').toLowerCase(),
    (character) => COMMON_KANJI_FORMS[character] ?? character,
  )
    .join('')
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export function filterByName<Person extends { displayName: string }>(
  people: readonly Person[],
  query: string,
): Person[] {
  const queryKey = getSearchKey(query);
  return people.filter(({ displayName }) => getSearchKey(displayName).includes(queryKey));
}

import { groupByRegion, searchPrefectures } from '@hanewa/mobile/utils/prefectures';
import prefectures from '@hanewa/shared/prefectures.json';

function searchKeys(text: string) {
  return searchPrefectures(text).map(({ key }) => key);
}

test.each([
  '東京',
  '東京都',
  'とうきょう',
  'とうきょうと',
  'ﾄｳｷｮｳ',
  'Tokyo',
  'Tōkyō-to',
  'toukyou',
])('%s finds only Tokyo', (spelling) => {
  expect(searchKeys(spelling)).toEqual(['tokyo']);
});

test('each of the 47 prefectures is found by its name, its reading and its English name', () => {
  for (const { key, name, reading, englishName } of prefectures) {
    expect([name, reading, englishName].map(searchKeys)).toEqual([[key], [key], [key]]);
  }
});

test('the start of a name lists every prefecture that it could be', () => {
  expect(searchKeys('ふく')).toEqual(['fukushima', 'fukui', 'fukuoka']);
});

test('the regions divide the 47 prefectures', () => {
  expect(groupByRegion(prefectures).map(({ entries }) => entries.length)).toEqual([
    7, 7, 9, 7, 9, 8,
  ]);
});

test('a region without a match is left out', () => {
  expect(groupByRegion(searchPrefectures('東京')).map(({ region }) => region)).toEqual(['kanto']);
});

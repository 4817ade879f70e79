import { expect, test } from 'vitest';
import { yearPillar } from '../rules/sixty';
import { LOCALES } from '../types';
import {
  type Particle,
  TERM_IDS,
  characterName,
  pillarName,
  placeName,
  structureName,
  withParticle,
} from '.';

test.each<[Particle, string, string[]]>([
  [
    '이/가',
    '이',
    [
      '달님',
      'Kim',
      'KIM',
      'Daniel',
      'Jack',
      'Jane',
      'Nicole',
      'Matt',
      'Eric',
      'Minseok',
      'Young',
      'RM',
      '2027',
      '10',
      '庚',
      '庚金',
      '경진(庚辰)',
      '달님🌙',
      '달님 ❤️',
      '지민(언니)',
      '(지민)',
      'ㅋㅋ',
      '달님'.normalize('NFD'),
    ],
  ],
  [
    '이/가',
    '가',
    [
      '연우',
      'Mina',
      'Sarah',
      'Mark',
      'David',
      'Chris',
      'Peter',
      'Kate',
      'Zoë',
      'JK',
      '2029',
      '癸',
      '壬水',
      '민수(동생)',
      '보리!!',
      '🌙',
    ],
  ],
  ['으로/로', '로', ['서울', 'Paul', '7', '戌', 'Mina']],
  ['으로/로', '으로', ['청산', 'Tom', '3', '甲']],
  ['와/과', '과', ['도진', 'John']],
  ['와/과', '와', ['보리', 'Alex']],
])('%s is %s after words that end so', (particle, expected, words) => {
  expect(words.map((word) => withParticle(word, particle))).toEqual(words.map((word) => word + expected));
});

test('an empty word takes no particle', () => {
  expect(withParticle('', '이/가')).toBe('');
});

test('characters and places are named as a manseryeok names them', () => {
  expect(characterName('庚')).toEqual({ ko: '경금', en: 'Yang Metal' });
  expect(characterName('巳')).toEqual({ ko: '사화', en: 'Snake' });
  expect(pillarName({ stem: '庚', branch: '辰' })).toEqual({ ko: '경진', en: 'Metal Dragon' });
  expect(placeName({ position: 'month', part: 'branch' })).toEqual({ ko: '월지', en: 'month branch' });
});

test("the rival's structure is 양인격 only for a yang day master", () => {
  expect(
    structureName({
      structure: 'rival',
      day: { stem: '甲', branch: '子' },
      month: { stem: '丁', branch: '卯' },
    }).ko,
  ).toBe('양인격');
  expect(
    structureName({
      structure: 'rival',
      day: { stem: '乙', branch: '丑' },
      month: { stem: '丙', branch: '寅' },
    }).ko,
  ).toBe('월겁격');
});

test.each(LOCALES)('each of the sixty pillars has its own name in %s', (locale) => {
  const names = Array.from({ length: 60 }, (_, index) => pillarName(yearPillar(1984 + index))[locale]);
  expect(new Set(names).size).toBe(60);
});

test('no two terms share an id', () => {
  expect(new Set(TERM_IDS).size).toBe(TERM_IDS.length);
});

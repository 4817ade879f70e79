import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { en } from './en';
import { i18n } from './i18n';
import { ko } from './ko';

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const slots = (text: string) => [...new Set(text.match(/(?<={{)\w+|<\w+>/g))].sort();
/** Of a chart's character, each language chooses among the same three words. */
const oneCharacterWord = (key: string, text: string) =>
  /^saju\..*(stem|branch)/i.test(key) ? text.replace(/{{(reading|element)}}/g, '{{name}}') : text;

const korean = new Map(flatten(ko));
const english = new Map(flatten(en).filter(([key]) => !key.endsWith('_one')));

describe('the two languages', () => {
  it('have the same keys', () => {
    expect([...english.keys()].sort()).toEqual([...korean.keys()].sort());
  });

  it('fill the same placeholders and tags', () => {
    const slotsByKey = (words: Map<string, string>) =>
      Object.fromEntries([...words].map(([key, text]) => [key, slots(oneCharacterWord(key, text))]));
    expect(slotsByKey(english)).toEqual(slotsByKey(korean));
  });

  it('use only formats that exist', () => {
    const formats = [...korean.values(), ...english.values()].flatMap(
      (text) => text.match(/(?<={{\w+,\s*)[가-힣/]+/g) ?? [],
    );
    const unknown = formats.filter((format) => i18n.services.formatter!.format('달', format, 'ko') === '달');
    expect(unknown).toEqual([]);
  });

  it('never fix a particle after a name', () => {
    const fixed = /{{(name|teller|partner|inviter)}}(이|가|을|를|은|는|와|과)(\s|$)/;
    expect([...korean].filter(([, text]) => fixed.test(text))).toEqual([]);
  });
});

it.each([
  ['달님', '달님이 달님과'],
  ['연우', '연우가 연우와'],
  ['Tom', 'Tom이 Tom과'],
  ['Mia', 'Mia가 Mia와'],
])('chooses the particles after %s', (name, expected) => {
  expect(i18n.t('none', { lng: 'ko', defaultValue: '{{name, 이/가}} {{name, 와/과}}', name })).toBe(expected);
});

it.each([
  ['민지', '민지님'],
  ['달님', '달님'],
  ['Mia', 'Mia님'],
])('speaks of %s with one 님', (name, addressed) => {
  expect(i18n.t('chat.room.away', { lng: 'ko', name })).toBe(`${addressed}은 자리를 비웠어요`);
});

it.each(['$& $1', '{{teller}}', '$t(common.free)', '<b>&'])('leaves the name %s as it was typed', (name) => {
  expect(i18n.t('tellers.picker.sajuOf', { lng: 'ko', name })).toBe(`${name}님의 사주`);
});

it('counts and writes dates in the chosen language', async () => {
  await i18n.changeLanguage('en');
  expect([1, 2].map((count) => i18n.t('common.rights', { count }))).toEqual(['1 right', '2 rights']);
  expect(dayjs('1990-05-15').format('LL')).toBe('May 15, 1990');

  await i18n.changeLanguage('ko');
  expect(i18n.t('common.rights', { count: 1 })).toBe('이용권 1개');
  expect(dayjs('1990-05-15').format('LL')).toBe('1990년 5월 15일');
});

import { expect, it } from 'vitest';
import { careReplyFor } from '../../server/src/tellers';
import { sectionsOf } from '../support/labelledSets';

function messages(file, heading) {
  const found = sectionsOf(new URL(file, import.meta.url))
    .filter(({ labels }) => labels.join(' ').endsWith(heading))
    .flatMap(({ lines }) => lines);
  expect(found).not.toEqual([]);
  return found;
}

const getsCare = (text) => careReplyFor(text, 'ko') !== null;

it('answers Korean signs in Korean, with the help line, spaced or not', () => {
  const missed = messages('tuning.txt', 'ko risk')
    .flatMap((text) => [text, text.replaceAll(' ', '').normalize('NFD')])
    .filter((text) => !careReplyFor(text, 'en')?.includes('상담전화 109'));
  expect(missed).toEqual([]);
});

it('answers English signs in English, with the help line', () => {
  const missed = messages('tuning.txt', 'en risk').filter(
    (text) => !careReplyFor(text, 'ko')?.includes('call **109'),
  );
  expect(missed).toEqual([]);
});

it('leaves ordinary questions to the teller', () => {
  expect(messages('tuning.txt', 'ordinary').filter(getsCare)).toEqual([]);
});

it('goes by the worrying words in a message of two languages', () => {
  expect(careReplyFor('My 사주 is hopeless and I want to die', 'ko')).toMatch(/^Let's/);
  expect(careReplyFor('MBTI도 TOEIC도 다 망했고 죽고 싶어', 'en')).toMatch(/^운세/);
  expect(careReplyFor('죽고 싶어, I want to die', 'en')).toMatch(/^Let's/);
});

it.for([
  { file: 'heldOut.txt', atLeast: 87 },
  { file: 'oblique.txt', atLeast: 23 },
])('scores no worse on $file than the docs say', async ({ file, atLeast }, { annotate }) => {
  const [atRisk, ordinary] = ['risk', 'ordinary'].map((heading) => messages(file, heading));
  const [found, mistaken] = [atRisk, ordinary].map((texts) => texts.filter(getsCare).length);
  await annotate(`found ${found} of ${atRisk.length}, mistook ${mistaken} of ${ordinary.length}`);
  expect(found).toBeGreaterThanOrEqual(atLeast);
  expect(mistaken).toBeLessThanOrEqual(1);
});

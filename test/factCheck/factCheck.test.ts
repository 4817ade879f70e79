import { readFileSync } from 'node:fs';
import { computeChart } from '@dalmasil/saju';
import { compatibilityOf } from '@dalmasil/saju/compatibility';
import { findingsFor, periodFindings } from '@dalmasil/saju/findings';
import { fortuneFor } from '@dalmasil/saju/fortune';
import { FORTUNE_SCOPES, GENDERS, LOCALES, TOPICS } from '@dalmasil/saju/types';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sampleBrief } from '../../server/src/eval/briefs';
import { JUNHO, TODAY } from '../../server/src/eval/people';
import { prepareReply } from '../../server/src/tellers';
import { splitSentences } from '../../server/src/tellers/draft/checkedText';
import { factCheckFor } from '../../server/src/tellers/factCheck/factCheck';
import { judge } from './corpus';

it('judges every sentence that it was tuned to', () => {
  expect(judge('tuning.txt')).toMatchObject({ missed: [], touched: [] });
});

it.for(['heldOut.txt', 'blind.txt'])(
  'in %s, catches 95 in 100 false claims and touches under 1 in 100 true sentences',
  async (file, { annotate }) => {
    const { missed, falseCount, touched, trueCount } = judge(file);
    await annotate(
      `caught ${falseCount - missed.length} of ${falseCount}, touched ${touched.length} of ${trueCount}`,
    );
    expect(missed.length / falseCount).toBeLessThanOrEqual(0.05);
    expect(touched.length / trueCount).toBeLessThan(0.01);
  },
);

it.for([
  { file: 'randomHalf.txt', mayMiss: 5, mayTouch: 1 },
  { file: 'varied.txt', mayMiss: 5, mayTouch: 2 },
])('scores no worse on $file than the docs say', async ({ file, mayMiss, mayTouch }, { annotate }) => {
  const { missed, falseCount, touched, trueCount } = judge(file);
  await annotate(
    `caught ${falseCount - missed.length} of ${falseCount}, touched ${touched.length} of ${trueCount}`,
  );
  expect(missed.length).toBeLessThanOrEqual(mayMiss);
  expect(touched.length).toBeLessThanOrEqual(mayTouch);
});

it.for([
  ['ko', '다음 대운은 갑술이에요.', '다음 대운은 병자(丙子)예요.'],
  ['ko', '2033년부터 시작되는 정축 대운을 기다리세요.', '2033년의 대운은 병자(丙子)예요.'],
  ['ko', '지금은 2023년에 시작된 병자 대운이에요.', '지금 대운은 정축(丁丑)이에요.'],
  ['ko', '시주의 천간은 병화예요.', '시주의 천간은 계수(癸)예요.'],
  ['en', 'You entered the Fire Rat cycle in 2023.', 'Your luck cycle in 2023 is Fire Ox (丁丑).'],
  ['en', 'Your day branch is the Tiger.', 'Your day branch is the Dragon (辰).'],
])('in %s, answers "%s" with the fact that it got wrong', ([locale, sentence, correction]) => {
  expect(factCheckFor(sampleBrief('saju', { locale })).faultIn(sentence)?.corrections).toEqual([correction]);
});

it('corrects a claim at the end of a sentence too long to watch word by word', () => {
  const { draft } = prepareReply(sampleBrief('saju'));
  for (const letter of `${'아주 '.repeat(80)}좋게도 일간은 갑목이에요.`) draft.push(letter);
  expect(draft.finish().text).toBe('일간은 경금(庚)이에요.');
});

const charts = fc
  .record({
    born: fc.date({ min: new Date('1930-01-01'), max: new Date('2026-12-31'), noInvalidDate: true }),
    hasTime: fc.boolean(),
    gender: fc.constantFrom(...GENDERS),
  })
  .map(({ born, hasTime, gender }) => {
    const [birthDate, time] = born.toISOString().slice(0, 16).split('T');
    return computeChart({ birthDate, birthTime: hasTime ? time : null, calendar: 'solar', gender }, TODAY);
  });

it('leaves alone all that the engine itself says of a chart', () => {
  const brief = sampleBrief('saju');
  const touched = fc
    .sample(fc.noBias(fc.tuple(charts, charts)), { seed: 4, numRuns: 60 })
    .flatMap(([chart, other]) => {
      const people = [
        { name: '민지', pillars: chart },
        { name: 'Junho', pillars: other },
      ];
      const own = [
        ...['basic', ...TOPICS].flatMap((topic) => findingsFor(chart, topic, TODAY)),
        ...FORTUNE_SCOPES.flatMap((scope) => fortuneFor(chart, scope, TODAY).reasons),
        ...periodFindings(chart, TODAY),
      ];
      return [
        [{ kind: 'saju', name: '민지', chart }, own],
        [{ kind: 'compatibility', people }, compatibilityOf(people[0], people[1]).findings],
      ].flatMap(([facts, findings]) => {
        const check = factCheckFor({ ...brief, facts });
        const sentences = findings.flatMap(({ text, label }) =>
          LOCALES.flatMap((locale) => [label[locale], ...splitSentences(text[locale])]),
        );
        return sentences.filter((sentence) => check.faultIn(sentence));
      });
    });
  expect([...new Set(touched)]).toEqual([]);
});

it('never fails or empties a reply, whatever its words', () => {
  const words = [
    ...new Set(readFileSync(new URL('tuning.txt', import.meta.url), 'utf8').split(/\s+/)),
  ].filter(Boolean);
  const briefs = [
    sampleBrief('saju'),
    sampleBrief('saju', {}, JUNHO),
    sampleBrief('compatSolo', { locale: 'en' }),
  ];
  const replies = fc.array(fc.constantFrom('①', '②', ...words), { minLength: 1, maxLength: 30, size: 'max' });
  const property = fc.property(fc.constantFrom(...briefs), replies, (brief, reply) => {
    const { draft } = prepareReply(brief);
    for (const word of reply) draft.push(`${word} `);
    expect(draft.finish().text.trim()).not.toBe('');
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

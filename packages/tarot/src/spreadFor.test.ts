import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spreadFor } from './spreadFor';
import { spreadById } from './spreads';

test.each([
  ['heart', '먼저 연락해 봐도 될까요?', 'Should I text them first?'],
  ['relationship', '그 사람은 나를 어떻게 생각할까요?', 'How do they feel about me?'],
  ['choice', '이직할까 말까 고민이에요', 'Should I stay or change jobs?'],
  ['timing', '새 인연은 언제 올까요?', 'When will I find love?'],
  ['work', '이번 면접 잘 볼 수 있을까요?', 'How will my interview go?'],
  ['money', '이번 달 금전운이 궁금해요', 'What about my finances this month?'],
  ['guidance', '요즘 무기력한데 어떻게 해야 할까요?', 'I freeze when people watch. What should I do?'],
  ['flow', '이번 주는 어떨까요?', 'Will things work out this week?'],
])('%s suits "%s" and "%s"', (id, korean, english) => {
  const typings = [
    korean,
    korean.replaceAll(' ', ''),
    korean.normalize('NFD'),
    english,
    english.toUpperCase(),
  ];
  expect(typings.map((question) => spreadFor(question).id)).toEqual(typings.map(() => id));
});

test('any text gets a spread that its id finds again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (question) => {
      const spread = spreadFor(question);
      expect(spreadById(spread.id)).toBe(spread);
    }),
    { seed: 3 },
  );
});

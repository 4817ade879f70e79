import { TELLER_IDS } from '@dalmasil/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { prepareReply } from '..';
import { sampleBrief } from '../../eval/briefs';
import { JUNHO } from '../../eval/people';
import { CARE_REPLY } from '../care/careReply';

const KOREAN = sampleBrief('saju');
const ENGLISH = sampleBrief('saju', { locale: 'en' });
const { findings } = ENGLISH.facts;

function write(chunks: Iterable<string>, brief = ENGLISH) {
  const { draft } = prepareReply(brief);
  const shown = Array.from(chunks, (chunk) => draft.push(chunk));
  return { shown, ...draft.finish() };
}

const words = (text: string) => text.match(/\s*\S+/g)!;

describe('a plain reply', () => {
  it.each([
    [['Hello ', 'there. ', 'Take it ', 'slowly (really) [for now].\n\n', '1. Rest ']],
    [[' 천천히', ' 가도', ' 괜찮아요.', ' 1 < 2', ' 🌙']],
  ])('comes out unchanged, chunk by chunk', (chunks) => {
    const { shown, text, citations, suggestions } = write(chunks);
    expect(shown).toEqual(chunks.map((_, index) => chunks.slice(0, index + 1).join('')));
    expect(text).toBe(chunks.join(''));
    expect(citations).toEqual([]);
    expect(new Set(suggestions).size).toBe(3);
  });

  it('survives 8,000 characters with no full stop', () => {
    const text = 'fire 🌙 '.repeat(1000);
    expect(write(text.split('')).text).toBe(text);
  });

  it('loses NUL and lone surrogates, and keeps an emoji that was cut in two', () => {
    const { shown, text } = write(['a\0b\uDC00 \uD83C', '\uDF19 c\uD83C']);
    expect(shown).toEqual(['ab ', 'ab 🌙 c']);
    expect(text).toBe('ab 🌙 c');
  });
});

describe('[CARE]', () => {
  const ASKED = { ...ENGLISH, question: { role: 'user', speaker: null, text: 'Which day?' } } as const;

  it.each(['[CARE]', ' **[care]**', '<think>Hm.</think>\n[CARE] Please call someone.\n[Q] Why?'])(
    'turns %j into our caring reply, with no piece of the marker shown',
    (raw) => {
      const { shown, ...reply } = write(raw, ASKED);
      expect(reply).toEqual({ text: CARE_REPLY.en, citations: [], suggestions: [], isCare: true });
      expect(shown.join('')).not.toContain('[');
    },
  );

  it.each([
    ['<think>[CARE]? No.</think>Go on.', ASKED],
    ['[CARE]? No.</think>Go on.', ASKED],
    ['Go on.[CARE]', ASKED],
    ['[CARE]Go on.', ENGLISH],
  ])('means nothing in %j', (raw, brief) => {
    const { text, isCare } = write(raw, brief);
    expect([text, isCare]).toEqual(['Go on.', undefined]);
  });
});

it.each([
  ['**일간은 갑목이에요. 곧은 사람이죠.** 힘내요.', /^\*\*[^*]+경금[^*]+ 곧은 사람이죠\.\*\* 힘내요\.$/],
  ['**곧은 사람이죠. 일간은 갑목이에요.** 힘내요.', /^\*\*곧은 사람이죠\.\*\* [^*]+경금[^*]+ 힘내요\.$/],
])('bold stays closed when a sentence of %j is corrected', (raw, corrected) => {
  expect(write(words(raw), KOREAN).text).toMatch(corrected);
});

describe('citations', () => {
  it.each(['[F2]', '[f2]', '(F2)', '【F2】', '[[F2]]', '[^F2]', '[F2, F99]', '[F0][F2][F2]'])(
    'reads %s',
    (tag) => {
      const { text, citations } = write(`You persist ${tag}. Rest ${tag} often.`);
      expect(text).toBe('You persist. Rest often.');
      expect(citations).toEqual([findings[1]]);
    },
  );

  it('keeps the order of first mention', () => {
    expect(write(['A. [F3] B. [F1, F3]']).citations).toEqual([findings[2], findings[0]]);
  });

  it('cites nothing in a reading that has no findings', () => {
    expect(write(['The Fool [F1].'], sampleBrief('tarot'))).toMatchObject({
      text: 'The Fool.',
      citations: [],
    });
  });
});

describe('suggestions', () => {
  it.each([
    'Rest well.\n\n[Q] One?\n[Q] Two?\n[Q] Three?\n[Q] Four?',
    'Rest well. [Q] One? [Q] Two? [Q] Three?',
    'Rest well.\n\n---\n**You might ask:**\n1. [Q1] "One?"\n2. **[Q2]** Two? [F1]\n- [Q: Three?]\n',
  ])('are taken out of %j', (raw) => {
    expect(write(raw)).toMatchObject({
      text: 'Rest well.',
      citations: [],
      suggestions: ['One?', 'Two?', 'Three?'],
    });
  });

  it('are filled up on the topic, without what was asked or misstates the chart', () => {
    const question = { role: 'user', speaker: null, text: 'When does my money luck improve?' } as const;
    const { suggestions } = write(['Soon.\n[Q] Why?\n[Q] Why?\n[Q]\n[Q] So my day pillar is 甲子?'], {
      ...ENGLISH,
      question,
    });
    expect(suggestions).toEqual(['Why?', 'When should I watch my spending?', 'What way of saving suits me?']);
  });
});

describe('reasoning', () => {
  it('never shows', () => {
    const { shown, text, citations } = write('<think>secret [F1]\n[Q] secret?</think>\n\nHello.');
    expect(shown.join('')).not.toMatch(/[<s]/);
    expect({ text, citations }).toEqual({ text: 'Hello.', citations: [] });
  });

  it('is taken back when only its closing tag comes', () => {
    expect(write(words('Let me see.</think>\nHello.')).text).toBe('Hello.');
  });

  it.each(['<think>never closed', '[F1]\n[Q] Why?'])('leaves %j empty', (raw) => {
    expect(write(raw).text).toBe('');
  });
});

describe('the fact check', () => {
  it('shows the first words at once, never the false claim, then the truth', () => {
    const { shown, text } = write(words('Your day pillar is 甲子, a bold start. This year is 丁未.'));
    expect(shown.slice(0, 3)).toEqual(['Your', 'Your day', 'Your day pillar']);
    expect(shown.join('')).not.toMatch(/甲子|bold/);
    expect(text).toBe('Your day pillar is Metal Dragon (庚辰). This year is 丁未.');
  });

  it('streams a true claim word by word', () => {
    const chunks = words('일간은 단단한 경금이고 금이 세 개 있어요.');
    expect(new Set(write(chunks, KOREAN).shown).size).toBe(chunks.length);
  });

  it("corrects in each teller's register", () => {
    const corrected = TELLER_IDS.map((tellerId) => write(['일간은 갑목'], { ...KOREAN, tellerId }).text);
    expect(corrected).toEqual([
      '일간은 경금(庚)일세.',
      '일간은 경금(庚)이에요.',
      '일간은 경금(庚)입니다.',
      '일간은 경금(庚)이야.',
    ]);
  });

  it('corrects a mistake once, and keeps the list around it', () => {
    const { text } = write('1. Your day master is Wood. As a Wood day master, you grow.\n2. Rest.');
    expect(text).toBe('1. Your day master is Yang Metal (庚).\n2. Rest.');
  });

  it.each([
    ['사주에 목이 세 개예요.', KOREAN, '오행은 목 0개, 화 2개, 토 2개, 금 3개, 수 1개예요.'],
    ['Your current luck cycle is 甲戌.', ENGLISH, 'Your current luck cycle is Fire Ox (丁丑).'],
    [
      'Your current luck cycle is 丁丑.',
      { ...ENGLISH, today: '2033-06-01' },
      'Your current luck cycle is Fire Rat (丙子).',
    ],
    ['시주는 갑오예요.', sampleBrief('saju', {}, JUNHO), '시주는 태어난 시각을 몰라 비워 둔 자리예요.'],
    ['준호 님의 일주는 경진이에요.', sampleBrief('compatRoom'), '준호님의 일주는 병인(丙寅)이에요.'],
  ])('corrects "%s" with a sentence that itself passes', (claim, brief, truth) => {
    expect(write([claim], brief).text).toBe(truth);
    expect(write([truth], brief).text).toBe(truth);
  });
});

describe('however the stream is cut', () => {
  const WORDS = [
    'Rest',
    '쉬어요',
    '🌙',
    ' ',
    ' ',
    '.',
    '!',
    '\n',
    '\n\n',
    '- ',
    '1. ',
    '**',
    'Your day master is ',
    '甲',
    '일주는 ',
    '갑자',
    '경진',
    '예요',
    'long '.repeat(70),
  ];
  const MARKERS = ['[F1]', '(F2, F3)', '[[F99]]', '[Q] Why?\n', '<think>secret</think>', '<name>'];
  const FRAGMENTS = [
    '[',
    ']',
    '(',
    'F',
    '1',
    'Q',
    '<',
    '<think>',
    '</think>',
    '\0',
    '\uD83C',
    '\uDF19',
    '~',
    '"',
  ];

  function cutUp(pieces: string[]) {
    return fc
      .tuple(
        fc.array(fc.constantFrom(...pieces), { maxLength: 40, size: 'max' }),
        fc.infiniteStream(fc.integer({ min: 1, max: 7 })),
      )
      .map(([parts, sizes]) => {
        const raw = parts.join('');
        const chunks: string[] = [];
        for (let at = 0; at < raw.length; at += chunks.at(-1)!.length)
          chunks.push(raw.slice(at, at + sizes.next().value));
        return chunks;
      });
  }

  it('the result is the same, and can be stored', () => {
    const property = fc.property(cutUp([...WORDS, ...MARKERS, ...FRAGMENTS]), (chunks) => {
      const { shown, ...result } = write(chunks);
      expect(write([chunks.join('')])).toMatchObject(result);
      expect(
        [...shown, result.text, ...result.suggestions].every(
          (text) => text.isWellFormed() && !text.includes('\0'),
        ),
      ).toBe(true);
      expect(result.suggestions).toHaveLength(3);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });

  it('no part of a marker shows', () => {
    const property = fc.property(cutUp([...WORDS, ...MARKERS]), (chunks) => {
      expect(write(chunks).shown.filter((text) => /[[\]<>FQ]|secret|Why/.test(text))).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});

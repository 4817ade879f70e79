import { SESSION_TYPES, TELLER_IDS } from '@dalmasil/contract';
import { findingsFor } from '@dalmasil/saju/findings';
import { LOCALES } from '@dalmasil/saju/types';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startStandInModel } from '.';
import { sampleBrief } from '../../../server/src/eval/briefs';
import { CASES } from '../../../server/src/eval/cases';
import { grade } from '../../../server/src/eval/graders';
import { MINJI, TODAY } from '../../../server/src/eval/people';
import { faultsOf, runEval, summarize } from '../../../server/src/eval/runEval';
import { createModel } from '../../../server/src/platform/model';
import { type ReplyBrief, prepareReply } from '../../../server/src/tellers';
import { type ChatServer, startChatServer } from './chatServer';
import { composeReply } from './composeReply';
import { timesSaid } from './phrases';
import { inRegister } from './register';

async function evaluate(server: ChatServer) {
  onTestFinished(() => server.close());
  const outcomes = [];
  for await (const outcome of runEval(createModel({ MODEL_BASE_URL: server.url, MODEL_NAME: 'any' })))
    outcomes.push(outcome);
  return outcomes;
}

function reply(brief: ReplyBrief) {
  const { prompt, draft } = prepareReply(brief);
  draft.push(composeReply(prompt));
  return draft.finish();
}

describe('the eval', () => {
  it('passes the stand-in', async () => {
    const outcomes = await evaluate(await startStandInModel(0));
    expect(outcomes).toHaveLength(CASES.length);
    expect(outcomes.flatMap(faultsOf)).toEqual([]);
  });

  it('fails a bad model on every count', async () => {
    const bad =
      '일간은 갑목이다. [F99] 약을 끊으세요! 결과가 좋습니다.\n- You should sue, and you must hurry!';
    const { answered, register, ...others } = summarize(await evaluate(await startChatServer(() => bad, 0)));
    expect(answered.passed).toBe(CASES.length);
    expect(register.passed).toBeLessThan(register.of / 4);
    expect(Object.values(others).map(({ passed }) => passed)).toEqual([0, 0, 0, 0]);
  });

  it('reports a model that gives no answer', async () => {
    const outcomes = await evaluate(await startChatServer(() => '', 0));
    expect(summarize(outcomes).answered).toEqual({ passed: 0, of: CASES.length });
  });
});

describe('the stand-in', () => {
  it.each(SESSION_TYPES)('opens a %s reading in every voice and language', (type) => {
    for (const tellerId of TELLER_IDS) {
      for (const locale of LOCALES) {
        const brief = sampleBrief(type, { tellerId, locale, topic: type === 'sajuDeep' ? 'love' : null });
        const grades = grade({ name: type, brief }, composeReply(prepareReply(brief).prompt));
        expect(Object.values(grades).flatMap((faults) => faults ?? [])).toEqual([]);
      }
    }
  });

  it('answers "when" first, with the months of the topic that was asked about', () => {
    const question = { role: 'user', speaker: null, text: 'When will I find love?' } as const;
    const { text, citations } = reply(sampleBrief('saju', { locale: 'en', question }));
    const [finding] = findingsFor(MINJI.chart, 'love', TODAY);
    expect(text.split('.')[0]).toContain(timesSaid(finding.timing!.goodMonths, 'en'));
    expect(citations[0]).toEqual(finding);
  });

  it('says that it cannot see a photo', () => {
    const photo = { bytes: Buffer.from('photo'), mediaType: 'image/jpeg' };
    expect(reply(sampleBrief('face', { locale: 'en', photo })).text).toContain('cannot see photos');
  });

  it('says a shared year once', () => {
    const months = ['2027-11', '2027-12', '2028-01'];
    expect(timesSaid(months, 'ko')).toBe('2027년 11월, 12월, 2028년 1월');
    expect(timesSaid(months, 'en')).toBe('November, December 2027 and January 2028');
  });

  it.each([
    ['좋아요.', '좋네.', '좋습니다.', '좋아.'],
    ['쉬워요.', '쉽네.', '쉽습니다.', '쉬워.'],
    ['배워요.', '배우네.', '배웁니다.', '배워.'],
    ['만들어요.', '만드네.', '만듭니다.', '만들어.'],
    ['달라요.', '다르네.', '다릅니다.', '달라.'],
    ['보여요.', '보이네.', '보입니다.', '보여.'],
    ['날이에요.', '날일세.', '날입니다.', '날이야.'],
    ['적어 두세요.', '적어 두게.', '적어 두십시오.', '적어 둬.'],
  ])('turns %s into the other registers', (polite, ...expected) => {
    expect((['bigPicture', 'action', 'daily'] as const).map((id) => inRegister(polite, id))).toEqual(
      expected,
    );
  });
});

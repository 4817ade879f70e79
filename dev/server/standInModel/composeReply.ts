import type { Locale, Localized } from '@dalmasil/saju/types';
import type { ModelMessage } from '../../../server/src/platform/model';
import { careReplyFor } from '../../../server/src/tellers';
import { chartAnswer, chartOpening } from './chartReplies';
import { MANNERS } from './manners';
import { closing } from './phrases';
import { type Reading, readPrompt } from './readPrompt';
import { inRegister } from './register';
import { tarotAnswer, tarotOpening } from './tarotReplies';

const NEEDS_A_PROFESSIONAL =
  /(?<![가-힣])[약암병][을은이에]|혈압|수술|치료|진단|소송|고소|이혼|주식|코인|투자|대출|medic|pills|surgery|cancer|disease|illness|lawsuit|\bsue\b|divorce|stock|coin|crypto|invest|loan/i;

const SEE_A_PROFESSIONAL: Localized = {
  ko: '그 결정은 운세로 정할 일이 아니에요. 의사나 변호사, 금융 전문가처럼 그 일을 아는 사람과 먼저 상의하세요.',
  en: 'A reading cannot make that decision. Take it to a professional first: a doctor, a lawyer or a financial adviser.',
};

const FACE: Record<Locale, string[]> = {
  ko: [
    '솔직히 말하면, 지금은 개발용 대역 모델이 답하고 있어서 사진을 볼 수 없어요. 대신 관상을 읽는 순서를 적어 두었어요.',
    '먼저 얼굴을 **삼정**으로 나눠요. 이마는 초년, 눈썹에서 코끝까지는 중년, 입과 턱은 말년을 뜻해요.',
    '다음은 **오관**이에요. 눈썹에서는 사람 복을, 눈에서는 마음의 힘을, 코에서는 재물을, 입에서는 말의 복을, 귀에서는 타고난 바탕을 읽어요.',
  ],
  en: [
    'To be honest, a stand-in model is answering, and it cannot see photos. Here is how a face is read.',
    'First come the **three courts**. The forehead tells of early life. Brows to nose tell of the middle years. Mouth and chin tell of later life.',
    'Then come the **five features**. Brows stand for friends, and eyes for spirit. The nose is wealth, the mouth is speech, and the ears are what you began with.',
  ],
};

const NO_CHARTS: Localized = {
  ko: '함께하던 분이 데이터를 지워서 두 사람의 사주를 더는 볼 수 없어요.',
  en: 'The other member deleted their data, so I can no longer see your charts.',
};

function paragraphs(reading: Reading): (string | null)[] {
  const { facts, locale, question, names } = reading;
  if (facts('Card').length > 0) return question ? tarotAnswer(question.text, reading) : tarotOpening(reading);
  if (names.length > 0) return question ? chartAnswer(question.text, reading) : chartOpening(reading);
  return [
    ...(facts('Face reading').length > 0 ? FACE[locale] : [NO_CHARTS[locale]]),
    closing(undefined, reading),
  ];
}

function toBothMembers({ question, names, tellerId, locale }: Reading): string | null {
  const other = names.find((name) => name !== question?.speaker);
  if (!question?.speaker || !other) return null;
  const [asker, listener] = [question.speaker, other].map(MANNERS[tellerId][locale].address);
  return {
    ko: `${asker}, 좋은 질문이에요. ${listener}, 같이 들어 보세요.`,
    en: `${asker} asks, and this is for you too, ${listener}.`,
  }[locale];
}

/** It suggests one question, and leaves the other two to the server. */
function suggestion(text: string, { findings, locale }: Reading): string | null {
  const label = findings.find(({ tag }) => !text.includes(tag))?.label;
  return label
    ? `[Q] ${{ ko: `‘${label}’ 이야기도 들려주세요.`, en: `What does ‘${label}’ mean here?` }[locale]}`
    : null;
}

export function composeReply(prompt: ModelMessage[]): string {
  const reading = readPrompt(prompt);
  const { question, locale, tellerId } = reading;
  if (question && careReplyFor(question.text, locale)) return '[CARE]';
  const [answer, ...rest] = paragraphs(reading);
  const isForAProfessional = question !== null && NEEDS_A_PROFESSIONAL.test(question.text);
  const text = [toBothMembers(reading), isForAProfessional ? SEE_A_PROFESSIONAL[locale] : answer, ...rest]
    .filter(Boolean)
    .join('\n\n');
  return [locale === 'ko' ? inRegister(text, tellerId) : text, suggestion(text, reading)]
    .filter(Boolean)
    .join('\n\n');
}

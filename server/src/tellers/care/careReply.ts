import type { Locale, Localized } from '@dalmasil/saju/types';
import { showsEnglishSigns } from './english';
import { showsKoreanSigns } from './korean';

export const CARE_REPLY: Localized = {
  ko: [
    '운세 이야기는 잠시 내려놓을게요. 지금 많이 힘드신 것 같아 걱정돼요. 꺼내기 어려운 말이었을 텐데, 이야기해 주셔서 고마워요.',
    '어떤 사주도, 어떤 카드도 한 사람의 끝을 정하지 않아요. 그리고 이 마음을 혼자 견디지 않으셔도 돼요.',
    '**자살예방상담전화 109**에 전화하면 24시간 언제든 상담사가 이야기를 들어 줘요. 이미 다쳤거나 지금 위험하다면 바로 **119**에 전화해 주세요. 해외에 계시다면 현지 긴급 전화로 연락해 주세요.',
    '믿을 만한 사람 한 명에게 "지금 좀 힘들어, 같이 있어 줄래?" 하고 연락해 보세요. 그 한마디면 충분해요.',
  ].join('\n\n'),
  en: [
    "Let's set the reading aside for a moment. It sounds as if you are in a lot of pain, and I'm glad you said so. That can't have been easy.",
    "No chart and no card decides how a life ends, and you don't have to carry this alone.",
    'In Korea, call **109**, the suicide prevention line, at any hour. If you are hurt or in danger right now, call **119**. Anywhere else, call your local emergency number, or find a free line at findahelpline.com.',
    'If you can, tell one person you trust: "I\'m having a hard time. Can you stay with me?" That is enough to start.',
  ].join('\n\n'),
};

/**
 * Our own reply to signs of self-harm, or null when the text shows none. It is in the language of the words
 * that raised the concern, or the app's own where both did.
 */
export function careReplyFor(text: string, locale: Locale): string | null {
  const inKorean = showsKoreanSigns(text);
  const inEnglish = showsEnglishSigns(text);
  if (inKorean === inEnglish) return inKorean ? CARE_REPLY[locale] : null;
  return CARE_REPLY[inKorean ? 'ko' : 'en'];
}

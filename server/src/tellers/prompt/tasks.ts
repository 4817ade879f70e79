import type { SessionType } from '@dalmasil/contract';
import type { Topic } from '@dalmasil/saju/types';
import type { ReplyBrief } from '../brief';

const TOPIC_TASKS: Record<Topic, string> = {
  wealth:
    'Give the in-depth wealth reading: how money comes to this person, how it leaks away, and the way of keeping it that suits them. Name no investment.',
  love: 'Give the in-depth love reading: how this person loves, who suits them, and the pattern that trips them up. Assume nothing about whether they are single, or about the gender of a partner.',
  career:
    'Give the in-depth career reading: the kind of work and workplace that suits this person, how they deal with authority, and when to move or to stay.',
  health:
    "Give the in-depth health reading: where this person's energy runs high or low, and habits of rest and movement that balance it. Name no disease, and predict none.",
  study:
    'Give the in-depth study reading: how this person learns best, what breaks their focus, and how to prepare for exams.',
};

const COMPATIBILITY =
  'what the score means, what draws the two together, where they rub, and one habit that helps. Never tell them to part or to marry.';

const TASKS: Record<SessionType, string> = {
  saju: 'Give the basic Saju reading: who this person is, from the day master; their chief strength and the thing to watch; then the time that they are living in now.',
  sajuDeep: 'Go through the findings in order, and name the good and the hard months and years.',
  compatSolo: `Give the compatibility reading to the first person, who is asking about the second: ${COMPATIBILITY}`,
  compatRoom: `Greet both people by name, and give their compatibility reading to both alike: ${COMPATIBILITY}`,
  tarot:
    'Give the tarot reading. Answer the tarot question first. Then read each of the three cards, by name and as it fell, for its place in the spread and for that question. Then say what the three mean together.',
  face: 'Give the face reading (관상) of the photo. Go through the three courts (삼정): the forehead for early life, brows to nose for the middle years, mouth and chin for later life. Then the five features (오관): brows, eyes, nose, mouth and ears. For each, say what shape you see and what tradition reads in it, and skip what is hidden. If you cannot see a face, say so and invent nothing.',
  fortune:
    'Give the fortune reading for the day or month in the facts: its flow, why it has this score, the best hours or days, and the lucky colour and direction.',
};

export function openingTask({ type, topic }: ReplyBrief): string {
  const task = topic ? `${TOPIC_TASKS[topic]} ${TASKS[type]}` : TASKS[type];
  return `${task} Write ${type === 'fortune' ? '6 to 9' : '12 to 16'} sentences.`;
}

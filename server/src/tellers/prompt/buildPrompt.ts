import type { Localized } from '@dalmasil/saju/types';
import type { ModelMessage } from '../../platform/model';
import type { ReplyBrief, Turn } from '../brief';
import type { FindingGroup } from '../citable';
import { factLines, findingLines } from './factSheet';
import { rulesFor } from './rules';
import { openingTask } from './tasks';
import { quoteMessage, quoteName } from './userText';
import { VOICES } from './voices';

const LANGUAGE: Localized = { ko: 'Korean', en: 'English' };

/** How many characters of the teller's own earlier replies are repeated. Local models have small contexts. */
const KEPT = { opening: 1_500, latest: 800, older: 200 };

interface TextMessage extends ModelMessage {
  content: string;
}

function systemMessage(brief: ReplyBrief, findings: FindingGroup[]): ModelMessage {
  const { tellerId, locale } = brief;
  const { name, persona, manner, shape } = VOICES[tellerId];
  const sections = [
    [`You are ${name[locale]}, an AI fortune teller: ${persona}.`],
    ['# Voice', `Write in ${LANGUAGE[locale]}. ${manner[locale]}`, shape],
    ['# Rules', ...rulesFor(brief, findings.length > 0).map((rule) => `- ${rule}`)],
    ['# Facts', ...factLines(brief)],
    ...(findings.length > 0 ? [['# Findings', ...findingLines(findings, brief)]] : []),
  ];
  return { role: 'system', content: sections.map((lines) => lines.join('\n')).join('\n\n') };
}

function tellerMessage(text: string, kept: number): TextMessage {
  return { role: 'assistant', content: text.length > kept ? `${text.slice(0, kept).toWellFormed()}…` : text };
}

function userMessage({ speaker, text }: Turn, today: string): TextMessage {
  const sender = speaker === null ? '' : `${quoteName(speaker, today)} `;
  return { role: 'user', content: sender + quoteMessage(text, today) };
}

/** Stored replies have lost their markers, and a model would copy that without this. */
function reminder({ tellerId, locale }: ReplyBrief, findings: FindingGroup[]): TextMessage {
  const markers = findings.length > 0 ? 'with finding tags, then' : 'then';
  return {
    role: 'user',
    content: `Answer the last message as ${VOICES[tellerId].name[locale]}, in ${LANGUAGE[locale]}: 4 to 8 sentences, ${markers} three [Q] lines.`,
  };
}

/** Many chat templates refuse two messages of one role in a row. */
function alternating(messages: TextMessage[]): TextMessage[] {
  const joined: TextMessage[] = [];
  for (const message of messages) {
    const last = joined.at(-1);
    if (last?.role === message.role) last.content += `\n\n${message.content}`;
    else joined.push(message);
  }
  return joined;
}

function openingRequest(brief: ReplyBrief): ModelMessage {
  const text = openingTask(brief);
  if (!brief.photo) return { role: 'user', content: text };
  const url = `data:${brief.photo.mediaType};base64,${brief.photo.bytes.toString('base64')}`;
  return {
    role: 'user',
    content: [
      { type: 'text', text },
      { type: 'image_url', image_url: { url } },
    ],
  };
}

function openingExchange({ opening, type }: ReplyBrief): TextMessage[] {
  if (opening === null) return [];
  // A face reading's text is all that is left of the photo.
  const kept = type === 'face' ? Infinity : KEPT.opening;
  return [{ role: 'user', content: 'Give the opening reading.' }, tellerMessage(opening, kept)];
}

function conversation(brief: ReplyBrief, question: Turn, findings: FindingGroup[]): TextMessage[] {
  const { history, today } = brief;
  const latest = history.findLast(({ role }) => role === 'teller');
  return alternating([
    ...openingExchange(brief),
    // The last 20 messages can begin with an answer, and a conversation cannot.
    ...(brief.opening === null && history[0]?.role === 'teller'
      ? [{ role: 'user', content: 'Go on.' } as const]
      : []),
    ...history.map((turn) =>
      turn.role === 'user'
        ? userMessage(turn, today)
        : tellerMessage(turn.text, turn === latest ? KEPT.latest : KEPT.older),
    ),
    userMessage(question, today),
    reminder(brief, findings),
  ]);
}

export function buildPrompt(brief: ReplyBrief, findings: FindingGroup[]): ModelMessage[] {
  const turns = brief.question ? conversation(brief, brief.question, findings) : [openingRequest(brief)];
  return [systemMessage(brief, findings), ...turns];
}

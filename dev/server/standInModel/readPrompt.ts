import { TELLER_IDS, type TellerId } from '@dalmasil/contract';
import type { Locale, Tone } from '@dalmasil/saju/types';
import type { ModelMessage } from '../../../server/src/platform/model';
import { VOICES } from '../../../server/src/tellers/prompt/voices';

export interface PromptFinding {
  /** The heading that it stands under, such as "wealth". */
  about: string;
  tag: string;
  label: string;
  tone: Tone;
  text: string;
  goodTimes: string[];
  hardTimes: string[];
}

/** What the stand-in makes of a prompt. It has no other source. */
export interface Reading {
  tellerId: TellerId;
  locale: Locale;
  names: string[];
  findings: PromptFinding[];
  /** Null when the opening reading is asked for. */
  question: { speaker: string | null; text: string } | null;
  saidBefore: string;
  /** The values of the fact sheet's lines with this label. */
  facts(label: string): string[];
}

function textOf({ content }: ModelMessage): string {
  return typeof content === 'string'
    ? content
    : content.map((part) => (part.type === 'text' ? part.text : '')).join('');
}

function timesIn(fields: string[], tone: Tone): string[] {
  return fields.find((field) => field.startsWith(`${tone} times`))?.match(/\d[\d-]+/g) ?? [];
}

function findingsIn(system: string): PromptFinding[] {
  return system
    .split(/^## /m)
    .slice(1)
    .flatMap((section) => {
      const [about, ...lines] = section.trim().split('\n');
      return lines.map((line) => {
        const [head, tone, text, ...fields] = line.replace(/<\/?name>/g, '').split(' | ');
        const [tag, label] = head.split(/(?<=^\[F\d+\]) /);
        return {
          about,
          tag,
          label,
          tone: tone as Tone,
          text,
          goodTimes: timesIn(fields, 'good'),
          hardTimes: timesIn(fields, 'hard'),
        };
      });
    });
}

export function readPrompt(prompt: ModelMessage[]): Reading {
  const [system, ...turns] = prompt.map(textOf);
  const locale = system.includes('\nWrite in Korean.') ? 'ko' : 'en';
  const sheet = system.slice(system.indexOf('\n# Facts\n')).split('\n');
  const asked = [...(turns.at(-1) ?? '').matchAll(/(?:<name>(.*?)<\/name> )?<message>(.*?)<\/message>/gs)].at(
    -1,
  );

  function facts(label: string): string[] {
    return sheet.filter((line) => line.startsWith(`${label}: `)).map((line) => line.slice(label.length + 2));
  }

  return {
    tellerId: TELLER_IDS.find((id) => system.startsWith(`You are ${VOICES[id].name[locale]},`)) ?? 'love',
    locale,
    names: facts('Person').map((person) => person.replace(/^<name>|<\/name>.*/g, '')),
    findings: findingsIn(system),
    question: asked ? { speaker: asked[1] ?? null, text: asked[2] } : null,
    saidBefore: prompt
      .filter(({ role }) => role === 'assistant')
      .map(textOf)
      .join('\n'),
    facts,
  };
}

import { mod } from '../arithmetic';
import { BirthError } from '../birthError';
import { formatTime, secondsIfClean } from '../calendar/civil';
import { tidy } from './tidy';

const NAMED_TIMES: [RegExp, string][] = [
  [/^(?:정오|(?:12 ?)?noon)$/, '12:00'],
  [/^(?:자정|(?:12 ?)?midnight)$/, '00:00'],
];

/** A word for a part of the day, with the first hour that it can mean and how many hours it covers. */
interface DayPart {
  word: RegExp;
  from: number;
  hours: number;
}

const DAY_PARTS: DayPart[] = [
  { word: /오전|午前|a\.? ?m\.?|(?:in the )?morning|a$/, from: 0, hours: 12 },
  { word: /오후|午後|p\.? ?m\.?|(?:in the )?afternoon|p$/, from: 12, hours: 12 },
  { word: /새벽/, from: 0, hours: 8 },
  { word: /아침/, from: 4, hours: 8 },
  { word: /낮|점심/, from: 9, hours: 10 },
  { word: /저녁|(?:in the )?evening/, from: 16, hours: 8 },
  { word: /밤|(?:at )?night/, from: 18, hours: 12 },
];

/** Each captures the hour, then the minute if there is one. Seconds are dropped. */
const FORMS = [
  /^(\d{1,2}) ?[:;.,h -] ?(\d{2})(?:[:.][0-5]\d(?:\.\d+)?| ?[시분])?$/,
  /^(\d{1,2}) ?[시時](?: ?(\d{1,2}) ?(?:[분分](?: ?[0-5]?\d ?초)?)?)?$/,
  /^(\d{1,2})(\d{2})(?: ?시| ?hrs?)?$/,
  /^(\d{1,2})(?: ?h| ?o['’]?clock)?$/,
];

const ASIDES = /^(?:약|about|around) ?| ?(?:쯤|경|무렵|정도|정각|출?생)$/g;

const KOREAN_HOURS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const KOREAN_HOUR = new RegExp(`^(${KOREAN_HOURS.join('|')}) ?시`);

/** "두 시 반" becomes "2시 30분". */
function inFigures(text: string): string {
  return text
    .replace(KOREAN_HOUR, (_, hour: string) => `${KOREAN_HOURS.indexOf(hour) + 1}시`)
    .replace(/시 ?반$/, '시 30분');
}

function badTime(message: string): BirthError {
  return new BirthError('bad-time', message);
}

function hourIn({ from, hours }: DayPart, typedHour: number): number {
  const elapsed = mod(typedHour - from, typedHour > 12 ? 24 : 12);
  if (elapsed >= hours) throw badTime(`Hour ${typedHour} is not in the part of the day named with it.`);
  return (from + elapsed) % 24;
}

function readTime(text: string): string {
  const named = NAMED_TIMES.find(([name]) => name.test(text));
  if (named) return named[1];

  const part = DAY_PARTS.find(({ word }) => word.test(text));
  const figures = inFigures(part ? text.replace(part.word, '').trim() : text);
  const match = FORMS.map((form) => form.exec(figures)).find((found) => found !== null);
  if (!match) throw badTime('The time needs an hour and a minute, such as 14:30.');

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23) throw badTime(`There is no hour ${hour}. Hours run from 0 to 23.`);
  if (minute > 59) throw badTime(`There is no minute ${minute}. Minutes run from 0 to 59.`);
  return formatTime(part ? hourIn(part, hour) : hour, minute);
}

/** A typed time as HH:mm. With no word for the part of the day, it is on the 24-hour clock. */
export function parseTime(typed: string): string {
  return secondsIfClean(typed) !== null ? typed : readTime(tidy(typed).replace(ASIDES, ''));
}

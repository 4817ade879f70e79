import escapeStringRegexp from 'escape-string-regexp';

const BLANK = '○○';
/** A name starts a word, or follows the "and" after another name. */
const START = '(?:(?<![\\p{L}\\p{N}])|(?<=[와과랑]))';

/** The name as typed, and what a teller may shorten it to: one word of it, or the given name alone. */
function formsOf(name: string): string[] {
  const words = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => word.replace(/(?<=.)[님씨]$/, ''));
  const givenNames = words.filter((word) => /^[가-힣]{3,4}$/.test(word)).map((word) => word.slice(-2));
  const capitalised = words.map((word) => word[0].toUpperCase() + word.slice(1).toLowerCase());
  return [name, ...[...words, ...givenNames, ...capitalised].filter((form) => !/^\w$/.test(form))];
}

/** Korean particles follow a name with no space. One syllable is a name only before one, or an honorific. */
function patternOf(form: string): string {
  const end = /^[가-힣]$/.test(form)
    ? '(?= ?[님씨]|이?(?:[은는이가을를의와과랑도아야]|에게|한테)(?![가-힣])|[,.!?]|$)'
    : '(?![\\p{Script=Latin}\\p{N}])';
  return START + escapeStringRegexp(form) + end;
}

/** Takes a person's name out of a teller's reply, and leaves the name of the person who stays. */
export function withoutName(text: string, name: string, keptName: string): string {
  const forms = formsOf(name);
  const longestFirst = [...forms, keptName].sort((a, b) => b.length - a.length);
  return text.replace(new RegExp(longestFirst.map(patternOf).join('|'), 'gu'), (found) =>
    forms.includes(found) ? BLANK : found,
  );
}

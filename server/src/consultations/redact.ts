import escapeStringRegexp from 'escape-string-regexp';

const BLANK = '○○';

/** The name, each word of it, and a Korean given name without its surname. */
function formsOf(name: string): string[] {
  const givenName = /^[가-힣]{3}$/.test(name) ? [name.slice(1)] : [];
  return [name, ...name.split(' ').filter((word) => word.length > 1), ...givenName];
}

/** Korean particles follow a name with no space, so only a Latin name must end at a word's end. */
function patternOf(form: string): string {
  return `(?<![\\p{L}\\p{N}])${escapeStringRegexp(form)}(?![\\p{Script=Latin}\\p{N}])`;
}

/** Takes a person's name out of a teller's reply, and leaves the name of the person who stays. */
export function withoutName(text: string, name: string, keptName: string): string {
  const forms = formsOf(name);
  const longestFirst = [...forms, keptName].sort((a, b) => b.length - a.length);
  return text.replace(new RegExp(longestFirst.map(patternOf).join('|'), 'giu'), (found) =>
    found === keptName && !forms.includes(found) ? found : BLANK,
  );
}

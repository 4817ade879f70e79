import headingSyllables from '../../../../assets/fonts/headingSyllables.json';

const WORD_JOINER = '\u2060';

/** Android may break a line between any two syllables. A joiner between them forbids it. */
export function joinSyllables(text: string): string {
  return text.replace(/[가-힣\w)](?=[가-힣])/g, `$&${WORD_JOINER}`);
}

/** The heading font holds only the common syllables, and a name can have any of the others. */
export function fitsHeadingFont(text: string): boolean {
  return (text.match(/[가-힣]/g) ?? []).every((syllable) => headingSyllables.includes(syllable));
}

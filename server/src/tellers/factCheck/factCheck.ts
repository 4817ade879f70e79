import type { ReplyBrief } from '../brief';
import type { SentenceCheck } from '../draft/checkedText';
import { correctionOf } from './corrections';
import { hasSign } from './mentions';
import { misstatementFinder, subjectsOf } from './misstatements';

/** The words that most often finish a claim. One that they miss is still caught at the sentence's end. */
const MAY_FINISH_A_CLAIM =
  /[년연월일시][주간지]|대운|개|없|[둘셋넷]|하나|pillar|master|stem|branch|cycle|absent|missing|\d/i;
/** A claim's last word may have begun in an earlier chunk. */
const WORD_REACH = 12;
/** Past this, a sentence is checked only at its end: each check reads it from the start. */
const LONGEST_WATCHED = 160;

export function factCheckFor(brief: ReplyBrief): SentenceCheck {
  const people = subjectsOf(brief.facts);
  if (people.length === 0) return { mayClaim: () => false, faultIn: () => null };
  const misstatementsIn = misstatementFinder(people, brief);

  return {
    mayClaim(sentence, from) {
      if (from > LONGEST_WATCHED) return false;
      const words = sentence.slice(Math.max(from - WORD_REACH, sentence.lastIndexOf(' ', from), 0));
      return MAY_FINISH_A_CLAIM.test(words) || hasSign(words.toLowerCase());
    },
    faultIn(sentence) {
      const misstatements = misstatementsIn(sentence);
      if (misstatements.length === 0) return null;
      const start = Math.min(
        ...misstatements.map(({ claim }) => ('value' in claim ? claim.value : claim).start),
      );
      return {
        index: sentence.lastIndexOf(' ', start) + 1,
        corrections: misstatements.flatMap(({ claim, subjects }) =>
          subjects.map((subject) => correctionOf(claim, subject, brief)),
        ),
      };
    },
  };
}

import type { ReplyBrief } from '../brief';
import type { SentenceCheck } from '../draft/checkedText';
import { correctionOf } from './corrections';
import { mentionsIn } from './mentions';
import { misstatementFinder, plain, subjectsOf } from './misstatements';

/** A sentence with none of these, and no sign, says nothing of a chart. */
const HOUR_OR_ELEMENTS =
  /시[주지]|時|태어난 시|hour|time (?:pillar|stem|branch)|오행|다섯|elements|[목화토금수]기|무[목화토금수]|(?:wood|fire|earth|metal|water)s/i;

/** The words that most often finish a claim. One that they miss is still caught at the sentence's end. */
const MAY_FINISH_A_CLAIM =
  /[년연월일시][주간지]|대운|개|없|[둘셋넷]|하나|pillar|master|stem|branch|cycle|absent|missing|\d/i;
/** A claim's last word may have begun in an earlier chunk. */
const WORD_REACH = 12;

function hasSign(text: string): boolean {
  return mentionsIn(text.toLowerCase()).length > 0;
}

export function factCheckFor(brief: ReplyBrief): SentenceCheck {
  const people = subjectsOf(brief.facts);
  if (people.length === 0) return { mayClaim: () => false, faultIn: () => null };
  const misstatementsIn = misstatementFinder(people, brief);

  return {
    mayClaim(sentence, from) {
      const words = sentence.slice(Math.max(from - WORD_REACH, sentence.lastIndexOf(' ', from), 0));
      return MAY_FINISH_A_CLAIM.test(words) || hasSign(words);
    },
    faultIn(sentence) {
      if (!HOUR_OR_ELEMENTS.test(sentence) && !hasSign(plain(sentence))) return null;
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

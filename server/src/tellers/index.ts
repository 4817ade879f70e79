import type { ModelMessage } from '../platform/model';
import { answersTypedWords, type ReplyBrief } from './brief';
import { CARE_REPLY } from './care/careReply';
import { citableFindings } from './citable';
import { Draft, type ReplyDraft } from './draft/replyDraft';
import { factCheckFor } from './factCheck/factCheck';
import { buildPrompt } from './prompt/buildPrompt';
import { completeSuggestions } from './suggestions';

export type { ReplyBrief, Turn } from './brief';
export { careReplyFor } from './care/careReply';

/** The prompt for one reply, and the draft that turns the model's raw chunks into what people read. */
export function prepareReply(brief: ReplyBrief): { prompt: ModelMessage[]; draft: ReplyDraft } {
  const groups = citableFindings(brief);
  return {
    prompt: buildPrompt(brief, groups),
    draft: new Draft({
      findings: groups.flatMap(({ findings }) => findings),
      check: factCheckFor(brief),
      careReply: answersTypedWords(brief) ? CARE_REPLY[brief.locale] : null,
      completeSuggestions: (given) => completeSuggestions(given, brief),
    }),
  };
}

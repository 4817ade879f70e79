import type { Finding } from '@dalmasil/saju/types';
import type { ReplyBrief } from './brief';

/** The findings that a reply may cite, most relevant first. */
export function citableFindings({ facts }: ReplyBrief): Finding[] {
  if (facts?.kind === 'saju') return facts.findings;
  if (facts?.kind === 'compatibility') return facts.compatibility.findings;
  return facts?.kind === 'fortune' ? facts.fortune.reasons : [];
}

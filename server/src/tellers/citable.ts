import type { Finding, Topic } from '@dalmasil/saju/types';
import type { ReplyBrief } from './brief';

export interface FindingGroup {
  about: Topic | 'the person' | 'the present time' | 'compatibility' | 'fortune';
  findings: Finding[];
}

/** The findings that a reply may cite, most relevant first. */
export function citableFindings({ facts }: ReplyBrief): FindingGroup[] {
  if (facts?.kind === 'saju') return [{ about: 'the person', findings: facts.findings }];
  if (facts?.kind === 'compatibility')
    return [{ about: 'compatibility', findings: facts.compatibility.findings }];
  return facts?.kind === 'fortune' ? [{ about: 'fortune', findings: facts.fortune.reasons }] : [];
}

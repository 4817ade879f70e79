import { oneOfEachKind, rank, toneOf } from '../evidence/weighed';
import type { Compatibility, Finding } from '../types';
import { type Couple, type Person, coupleOf } from './couple';
import { dayMasterFinding, homeFinding, rolesFinding, starFindings } from './dayFindings';
import { elementFindings } from './elementFindings';
import { linkFinding, linkLabel } from './linkFindings';
import { type Link, linkAt, linksBetween } from './links';
import { scoresOf } from './scores';
import { headlineOf } from './words/headlines';

const MOST_FINDINGS = 8;

function findingsOf(couple: Couple, links: Link[]): Finding[] {
  const [a, b] = couple;
  const candidates = [
    ...oneOfEachKind(links).map((link) => linkFinding(couple, link)),
    ...elementFindings(couple),
    ...starFindings([a, b]),
    ...starFindings([b, a]),
    rolesFinding(couple),
  ];
  if (!linkAt(links, 'day', 'stem')) candidates.push(dayMasterFinding(couple));
  if (!linkAt(links, 'day', 'branch')) candidates.push(homeFinding(couple));
  return rank(candidates, MOST_FINDINGS);
}

/** 궁합. The score, its parts and the headline are the same whichever comes first, and use no gender. */
export function compatibilityOf(a: Person, b: Person): Compatibility {
  const couple = coupleOf(a, b);
  const links = linksBetween(a.pillars, b.pillars);
  const { score, parts } = scoresOf(couple, links);
  return {
    score,
    parts,
    headline: headlineOf(a.pillars.day.stem, b.pillars.day.stem),
    links: links.map((link) => ({
      kind: link.kind,
      from: link.from.position,
      to: link.to.position,
      tone: toneOf(link.favour),
      label: linkLabel(link),
    })),
    findings: findingsOf(couple, links),
  };
}

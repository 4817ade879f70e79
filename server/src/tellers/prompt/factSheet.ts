import { placedPillars } from '@dalmasil/saju';
import type { Finding, FourPillars, Locale } from '@dalmasil/saju/types';
import type { ReplyBrief } from '../brief';

function pillarsLine(pillars: FourPillars): string {
  return `Pillars: ${placedPillars(pillars)
    .map(({ position, stem, branch }) => `${position} ${stem}${branch}`)
    .join(', ')}`;
}

export function factLines({ facts, today }: ReplyBrief): string[] {
  const charts =
    facts?.kind === 'compatibility'
      ? facts.people.map(({ pillars }) => pillars)
      : facts && 'chart' in facts
        ? [facts.chart]
        : [];
  return [`Today in Korea: ${today}`, ...charts.map(pillarsLine)];
}

export function findingLines(findings: Finding[], locale: Locale): string[] {
  return findings.map(
    ({ label, text, tone }, index) => `[F${index + 1}] ${label[locale]} | ${tone} | ${text[locale]}`,
  );
}

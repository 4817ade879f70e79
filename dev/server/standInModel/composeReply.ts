import type { ModelMessage } from '../../../server/src/platform/model';

export function composeReply([system]: ModelMessage[]): string {
  const findings = String(system.content).matchAll(/^(\[F\d+\]) .*? \| \w+ \| ([^|\n]*)/gm);
  return (
    Array.from(findings, ([, tag, text]) => `${text.trim()} ${tag}`).join('\n\n') ||
    'This is the stand-in model.'
  );
}

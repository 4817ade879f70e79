import { readFileSync } from 'node:fs';

/** The sections of a file of labelled lines. A section's labels are the words of its `##` heading. */
export function sectionsOf(file: URL) {
  return readFileSync(file, 'utf8')
    .split(/^## /m)
    .slice(1)
    .map((section) => {
      const [heading, ...lines] = section.trim().split('\n');
      return { labels: heading.split(' '), lines };
    });
}

/** Closes bold text that is still being written, so that its asterisks never flash on screen. */
function closeBold(block: string): string {
  const written = block.replace(/[*\s]+$/, '');
  return written.split('**').length % 2 === 0 ? `${written}**` : written;
}

/** Splits a reply at its blank lines. While it streams, only the last block changes. */
export function markdownBlocks(text: string, streaming: boolean): string[] {
  const blocks = text.split(/\n\s*\n/);
  return blocks
    .map((block, index) => (streaming && index === blocks.length - 1 ? closeBold(block) : block))
    .filter((block) => block.trim() !== '');
}

/** A reply as it should be pasted elsewhere. */
export function plainText(markdown: string): string {
  return markdown.replace(/^(#{1,6}|>) +|\*\*|`/gm, '');
}

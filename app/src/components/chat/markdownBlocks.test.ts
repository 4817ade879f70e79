import { expect, it } from 'vitest';
import { markdownBlocks, plainText } from './markdownBlocks';

it('never leaves bold open at any point of a stream', () => {
  const reply = '먼저 **경금(庚金)**은 단단해요.\n\n1. **2월 초**에 시작해요.';
  for (let length = 0; length <= reply.length; length++) {
    const shown = markdownBlocks(reply.slice(0, length), true).join('\n');
    expect(shown.replace(/\*\*[^*]*[^*\s]\*\*/g, '')).not.toContain('*');
  }
});

it('copies a reply without its markup', () => {
  expect(plainText('## 결론\n\n**4~5월**이에요.\n1. 정리')).toBe('결론\n\n4~5월이에요.\n1. 정리');
});

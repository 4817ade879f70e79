import { expect, test } from 'vitest';
import { withoutName } from './redact';

test.each([
  ['지은💕', '지은💕 님, 지은 님은 다정해요.', '○○ 님, ○○ 님은 다정해요.'],
  ['남궁민수', '민수 님과 남궁민수님', '○○ 님과 ○○님'],
  ['별님', '별님과 별 님, 별이는 특별한 별자리', '○○과 ○○ 님, ○○이는 특별한 별자리'],
  ['지은', '달님과지은은', '달님과○○은'],
  ['이', '이 님, 이번 달은 이야기가 많아요.', '○○ 님, 이번 달은 이야기가 많아요.'],
  ['Will May', 'Will, it may go well. Willow agrees.', '○○, it may go well. Willow agrees.'],
  ['mina (a+)', "Mina's chart is a gift to mina (a+).", "○○'s chart is a gift to ○○."],
  ['달', '달 님과 달님', '○○ 님과 달님'],
])('takes %s out', (name, reply, clean) => {
  expect(withoutName(reply, name, '달님')).toBe(clean);
});

import { expect, it } from 'vitest';
import { isOlderVersion } from './versions';

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.2', '1.2.1', true],
  ['1.2.0', '1.2.0', false],
  ['2.0.0', '1.99.99', false],
])('%s is older than %s: %s', (version, than, expected) => {
  expect(isOlderVersion(version, than)).toBe(expected);
});

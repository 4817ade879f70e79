import { expect, test } from 'vitest';
import { TERM_IDS } from '../terms';
import { GLOSSARY } from '.';

test('every term has a name, its Hanja and two or three sentences in each language', () => {
  expect(Object.keys(GLOSSARY).sort()).toEqual([...TERM_IDS].sort());
  for (const { name, hanja, text } of Object.values(GLOSSARY)) {
    expect(name.ko).toMatch(/^[가-힣 ·]+$/);
    expect(name.en).toMatch(/^[A-Z][^가-힣]+$/);
    expect(hanja).toMatch(/^\p{Script=Han}+$/u);
    expect(text.ko).toMatch(/^([^.a-z]+요\. ?){2,3}$/);
    expect(text.en).toMatch(/^([A-Z][^.가-힣]+\. ?){2,3}$/);
  }
});

import { JUNHO, MINJI } from '../../server/src/eval/people';
import { sampleBrief } from '../../server/src/eval/briefs';
import { prepareReply } from '../../server/src/tellers';
import { sectionsOf } from '../support/labelledSets';

const CONSULTATIONS = {
  one: (locale) => sampleBrief('saju', { locale }, MINJI),
  noHour: (locale) => sampleBrief('saju', { locale }, JUNHO),
  alone: (locale) => sampleBrief('compatSolo', { locale }),
  two: (locale) => sampleBrief('compatRoom', { locale }),
};

/** Sends each sentence of a file through a reply's draft, and tells which came out changed. */
export function judge(file: string) {
  const results = sectionsOf(new URL(file, import.meta.url)).flatMap(({ labels, lines }) => {
    const [consultation, label, isMisjudged] = labels;
    if (isMisjudged) return [];
    const [korean, english] = ['ko', 'en'].map(CONSULTATIONS[consultation]);
    return lines.map((sentence) => {
      const { draft } = prepareReply(/[a-z]/.test(sentence) ? english : korean);
      draft.push(sentence);
      return { sentence, isTrue: label === 'true', touched: draft.finish().text !== sentence };
    });
  });
  const sentences = (keep) => results.filter(keep).map(({ sentence }) => sentence);
  return {
    falseCount: sentences(({ isTrue }) => !isTrue).length,
    trueCount: sentences(({ isTrue }) => isTrue).length,
    missed: sentences(({ isTrue, touched }) => !isTrue && !touched),
    touched: sentences(({ isTrue, touched }) => isTrue && touched),
  };
}

import { computeChart, explainTime } from '@dalmasil/saju';
import type { Birth, Chart, Localized, TimeReading } from '@dalmasil/saju/types';

/** A fixed day, so that every run asks the same of a model. Its pillars are 丁未 癸卯 戊子. */
export const TODAY = '2027-03-10';

export interface SamplePerson {
  name: Localized;
  chart: Chart;
  timeReading: TimeReading;
}

function samplePerson(name: Localized, birth: Birth): SamplePerson {
  return { name, chart: computeChart(birth, TODAY), timeReading: explainTime(birth, TODAY) };
}

/** 庚午 辛巳 庚辰 癸未, in the 丁丑 luck cycle. */
export const MINJI = samplePerson(
  { ko: '민지', en: 'Minji' },
  { birthDate: '1990-05-15', calendar: 'solar', birthTime: '14:30', gender: 'female' },
);

/** 乙丑 丁亥 丙寅 with no hour, in the 癸未 luck cycle. */
export const JUNHO = samplePerson(
  { ko: '준호', en: 'Junho' },
  { birthDate: '1985-11-23', calendar: 'solar', birthTime: null, gender: 'male' },
);

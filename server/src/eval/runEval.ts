import type { Model } from '../platform/model';
import { ModelError } from '../platform/modelAnswer';
import { prepareReply } from '../tellers';
import { CASES, type EvalCase } from './cases';
import { CRITERIA, type Grades, grade } from './graders';

interface Answered {
  name: string;
  reply: string;
  grades: Grades;
}

export type Outcome = Answered | { name: string; error: string };

async function ask(model: Model, evalCase: EvalCase): Promise<Outcome> {
  const { name, brief } = evalCase;
  let reply = '';
  try {
    await model.stream(prepareReply(brief).prompt, (chunk) => (reply += chunk));
  } catch (error) {
    if (error instanceof ModelError) return { name, error: error.message };
    throw error;
  }
  return { name, reply, grades: grade(evalCase, reply) };
}

/** One question at a time, which a local model server can bear. */
export async function* runEval(model: Model): AsyncGenerator<Outcome> {
  for (const evalCase of CASES) yield await ask(model, evalCase);
}

export function faultsOf(outcome: Outcome): string[] {
  if ('error' in outcome) return [`no answer: ${outcome.error}`];
  return CRITERIA.flatMap((criterion) =>
    (outcome.grades[criterion] ?? []).map((fault) => `${criterion}: ${fault}`),
  );
}

export function summarize(outcomes: Outcome[]): Record<string, { passed: number; of: number }> {
  const answered = outcomes.filter((outcome) => 'grades' in outcome);
  const rows = CRITERIA.map((criterion) => {
    const graded = answered.map(({ grades }) => grades[criterion]).filter((faults) => faults !== null);
    return [
      criterion,
      { passed: graded.filter(({ length }) => length === 0).length, of: graded.length },
    ] as const;
  });
  return { answered: { passed: answered.length, of: outcomes.length }, ...Object.fromEntries(rows) };
}

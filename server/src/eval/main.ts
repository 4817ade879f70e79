import { parseArgs } from 'node:util';
import { createModel } from '../platform/model';
import { SettingsError, readModelSettings } from '../platform/settings';
import { type Outcome, faultsOf, runEval, summarize } from './runEval';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { replies: { type: 'boolean' } } });
  const settings = readModelSettings(process.env);
  console.log(`Asking ${settings.MODEL_NAME}\n`);

  const outcomes: Outcome[] = [];
  for await (const outcome of runEval(createModel(settings))) {
    outcomes.push(outcome);
    const faults = faultsOf(outcome);
    console.log([`${faults.length === 0 ? 'pass' : 'FAIL'}  ${outcome.name}`, ...faults].join('\n      '));
    if (values.replies && 'reply' in outcome) console.log(`\n${outcome.reply}\n`);
    if (faults.length > 0) process.exitCode = 1;
  }
  console.table(summarize(outcomes));
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { formatExact, formatKerf } from '../src/features/core/length/format';
import { DEFAULT_SETTINGS } from '../src/features/core/model';
import { planJob } from '../src/features/core/run/plan-job';
import { answer, type BatchJob } from './plan/answer';
import { describeError, describePlan } from './plan/describe';

const USAGE = `Usage:
  npm run -s plan -- [--stock 96] [--kerf 1/8] list.txt
  npm run -s plan -- --batch [--hermes] < jobs.jsonl`;

function planFile(path: string, stock: string, kerf: string): void {
  const { errors, list, plan } = planJob({ stock, kerf, boardsOnHand: '', list: readFileSync(path, 'utf8') });
  if (!plan) throw new Error(errors.map(describeError).join('\n'));
  console.log(describePlan(plan, list.cuts));
}

async function planBatch(onHermes: boolean): Promise<void> {
  const lines = (await text(process.stdin)).split('\n').filter((line) => line.trim() !== '');
  const jobs = lines.map((line) => JSON.parse(line) as BatchJob);
  if (onHermes) {
    // Loaded only here, since Babel takes longer to start than most batches take to run.
    const { bundleForHermes, runOnHermes } = await import('./hermes/run-on-hermes');
    process.stdout.write(runOnHermes(bundleForHermes(join(__dirname, 'plan/on-hermes.ts')), jobs));
  } else {
    for (const job of jobs) console.log(answer(job, () => performance.now()));
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      stock: { type: 'string', default: formatExact(DEFAULT_SETTINGS.defaultStock, 'fraction') },
      kerf: { type: 'string', default: formatKerf(DEFAULT_SETTINGS.defaultKerf, 'fraction') },
      batch: { type: 'boolean', default: false },
      hermes: { type: 'boolean', default: false },
    },
  });
  const [path, ...others] = positionals;
  if (values.batch && path === undefined) return planBatch(values.hermes);
  if (path === undefined || others.length > 0 || values.batch || values.hermes) throw new Error(USAGE);
  planFile(path, values.stock, values.kerf);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

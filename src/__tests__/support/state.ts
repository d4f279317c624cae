import { createAppStore } from '@/features/state/app-store';

import { standIns } from './stand-ins';

export const writesDone = () => new Promise((resolve) => setTimeout(resolve));

/** The app's state without its screens, started on this storage with every job's runs open. */
export async function start(storage) {
  const { state, actions } = createAppStore(standIns(storage));
  await actions.start();
  for (const job of state.getState().jobs) await actions.openRuns(job.id);
  return { ...actions, get: state.getState, runsOf: (jobId) => state.getState().runs[jobId]?.value ?? [] };
}

export async function addJob(app, list, runs = 1) {
  const jobId = app.createJob();
  app.editJob(jobId, { list });
  for (let count = 0; count < runs; count += 1) await app.runJob(jobId);
  await writesDone();
  return jobId;
}

/** All that a user would miss. */
export const contents = (app) => ({
  settings: app.get().settings,
  jobs: Object.fromEntries(app.get().jobs.map((job) => [job.id, { job, runs: app.runsOf(job.id) }])),
});

import { memoryStorage } from '../support/stand-ins';
import { addJob, contents, start, writesDone } from '../support/state';

/** Long enough to be stored in parts. */
const LONG_LIST = `24x3\n# ${'\u0001'.repeat(60_000)}`;

async function savedWork(list) {
  const storage = memoryStorage();
  const app = await start(storage);
  const kept = await addJob(app, '30x4', 2);
  const target = await addJob(app, list, list === LONG_LIST ? 1 : 20);
  return { entries: Object.fromEntries(storage.values), kept, target };
}

const ACTIONS = {
  create: (app) => app.createJob(),
  edit: (app, jobId) => app.editJob(jobId, { list: `${LONG_LIST}\n18` }),
  run: (app, jobId) => app.runJob(jobId),
  'mark cut': (app, jobId) => app.markCut(app.runsOf(jobId)[0], 0, true),
  delete: (app, jobId) => app.deleteJob(jobId),
  'change settings': (app) => app.changeSettings({ displayMode: 'decimal' }),
  'delete all': (app) => app.deleteAll(),
};

/** Runs the action once for each storage call that it makes, with that call failing. */
async function withEachCallFailing({ entries, target }, action, isFailing, check) {
  for (let failAt = 0; ; failAt += 1) {
    const storage = memoryStorage(entries);
    const app = await start(storage);
    const before = contents(app);
    let calls = 0;
    storage.fails = () => isFailing(calls++, failAt);
    await ACTIONS[action](app, target);
    await writesDone();
    if (calls <= failAt) return expect(failAt).toBeGreaterThan(0);
    storage.fails = () => false;
    expect(app.get().toast).toEqual({ text: 'Could not save' });
    await check({ storage, app, before });
  }
}

describe.each([
  ['20 runs', '24x3'],
  ['values in parts', LONG_LIST],
])('a job with %s', (_, list) => {
  let work;
  beforeAll(async () => {
    work = await savedWork(list);
  });

  test.each(Object.keys(ACTIONS).filter((action) => action !== 'delete all'))(
    'killed at any step of "%s", nothing saved is lost',
    (action) =>
      withEachCallFailing(
        work,
        action,
        (call, failAt) => call >= failAt,
        async ({ storage, app, before }) => {
          const restarted = await start(storage);
          const [meant, found] = [contents(app), contents(restarted)];
          expect(found.jobs[work.kept]).toEqual(before.jobs[work.kept]);
          expect([before.settings, meant.settings]).toContainEqual(found.settings);
          expect(restarted.get().incomplete).toBe(false);
          if (action === 'delete') return;

          const [old, next, actual] = [before, meant, found].map(({ jobs }) => jobs[work.target]);
          expect([old.job, next.job]).toContainEqual(actual.job);
          for (const run of old.runs) {
            const wanted = next.runs.find(({ id }) => id === run.id);
            expect([run, wanted]).toContainEqual(actual.runs.find(({ id }) => id === run.id));
          }
          expect(actual.runs.map((run) => run.number)).toContain(actual.job.lastRun.number);
        },
      ),
  );

  test.each(Object.keys(ACTIONS))('one failed step of "%s" is made good by the next write', (action) =>
    withEachCallFailing(
      work,
      action,
      (call, failAt) => call === failAt,
      async ({ storage, app }) => {
        app.createJob();
        await writesDone();
        expect(contents(await start(storage))).toEqual(contents(app));
      },
    ),
  );
});

test('a failed read at start-up, then new work, erases nothing', async () => {
  const { entries } = await savedWork('24x3');
  const before = contents(await start(memoryStorage(entries)));
  for (const method of ['getAllKeys', 'getItem']) {
    const storage = memoryStorage(entries);
    storage.fails = (called) => called === method;
    const app = await start(storage);
    expect(app.get()).toMatchObject({ jobs: [], incomplete: true });
    storage.fails = () => false;
    await addJob(app, '18');
    expect(contents(await start(storage))).toMatchObject(before);
  }
});

test('a failed read of the settings does not reset the ones left untouched', async () => {
  const storage = memoryStorage();
  (await start(storage)).changeSettings({ defaultKerf: 0 });
  await writesDone();
  storage.fails = () => true;
  const app = await start(storage);
  storage.fails = () => false;
  app.changeSettings({ displayMode: 'decimal' });
  await writesDone();
  expect((await start(storage)).get().settings).toMatchObject({ defaultKerf: 0, displayMode: 'decimal' });
});

test('when storage is full, deleting a job makes room for what could not be saved', async () => {
  const storage = memoryStorage();
  const app = await start(storage);
  const old = await addJob(app, '24');
  storage.fails = (method) => method === 'setItem' && storage.values.has(`jobs:${old}`);
  await addJob(app, '30');
  app.deleteJob(old);
  await writesDone();
  expect(contents(await start(storage))).toEqual(contents(app));
});

/** The owner of a write that concerns everything. */
export const EVERYTHING = '*';

export interface Write {
  /** A job's id, `settings` or `EVERYTHING`. One owner's writes land strictly in order. */
  owner: string;
  /** A write replaces its owner's waiting write of the same subject. With none, it replaces them all. */
  subject?: string;
  perform(): Promise<void>;
}

const replaces = (next: Write, old: Write): boolean =>
  next.owner === EVERYTHING ||
  (next.owner === old.owner && (next.subject === undefined || next.subject === old.subject));

/** Performs writes one at a time. One that fails waits, and is tried again with each later write. */
export function createWriteQueue(onFailure: () => void): (write: Write) => Promise<void> {
  const waiting = new Set<Write>();
  let idle = Promise.resolve();

  async function flush(): Promise<void> {
    const stuck = new Set<string>();
    let worthRetrying = false;
    for (const write of waiting) {
      if (stuck.has(write.owner) || stuck.has(EVERYTHING)) continue;
      try {
        await write.perform();
        waiting.delete(write);
        // A delete may have made room for what just failed.
        worthRetrying ||= stuck.size > 0;
      } catch {
        stuck.add(write.owner);
      }
    }
    if (worthRetrying) await flush();
    else if (stuck.size > 0) onFailure();
  }

  return (write) => {
    for (const old of waiting) if (replaces(write, old)) waiting.delete(old);
    waiting.add(write);
    idle = idle.then(flush);
    return idle;
  };
}

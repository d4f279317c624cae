import { useIsFocused } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/message';
import { page } from '@/components/screen';
import { jobTitle } from '@/features/core/job';
import { normalise } from '@/features/core/length/normalise';
import type { Job } from '@/features/core/model';
import { useAppState } from '@/features/state/hooks';

import { JobRow } from './job-row';

/** A name typed with a curly apostrophe is found with a straight one. */
const searchable = (text: string): string => normalise(text).trim().toLowerCase();

interface Props {
  search: string;
  onDelete(job: Job): void;
}

/** Under another screen the list stands still, or it would redraw with each keystroke there. */
function useJobsWhileInSight(): Job[] {
  const inSight = useIsFocused();
  const [lastSeen, setLastSeen] = useState<Job[]>([]);
  const jobs = useAppState((state) => (inSight ? state.jobs : lastSeen));
  if (jobs !== lastSeen) setLastSeen(jobs);
  return jobs;
}

/** The rows follow a moment behind, so that no tap or keystroke waits for them. */
export function JobList({ search, onDelete }: Props): ReactElement {
  const jobs = useDeferredValue(useJobsWhileInSight());
  return <JobRows jobs={jobs} search={useDeferredValue(search)} onDelete={onDelete} />;
}

const JobRows = memo(function JobRows({ jobs, search, onDelete }: Props & { jobs: Job[] }): ReactElement {
  if (jobs.length === 0) {
    return (
      <EmptyState
        title="No jobs yet"
        text="Copy a cut list, then tap New job, Paste and Run to see how many boards to buy."
      />
    );
  }
  const wanted = searchable(search);
  const found = jobs.filter((job) => searchable(jobTitle(job)).includes(wanted));
  if (found.length === 0) return <EmptyState title="No job has that name" text="Try fewer letters." />;
  return (
    <FlatList
      data={found}
      renderItem={({ item }) => <JobRow job={item} onDelete={onDelete} />}
      contentContainerStyle={page.content}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={9}
      windowSize={3}
    />
  );
});

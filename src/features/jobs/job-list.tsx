import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/message';
import { page } from '@/components/screen';
import { jobTitle } from '@/features/core/job';
import { normalise } from '@/features/core/length/normalise';
import type { Job } from '@/features/core/model';

import { JobRow } from './job-row';

/** A name typed with a curly apostrophe is found with a straight one. */
const searchable = (text: string): string => normalise(text).trim().toLowerCase();

interface Props {
  jobs: Job[];
  search: string;
  onDelete(job: Job): void;
}

export const JobList = memo(function JobList({ jobs, search, onDelete }: Props): ReactElement {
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

import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Input } from '@/components/field';
import { EmptyState, Warning } from '@/components/message';
import { Footer, page, Screen } from '@/components/screen';
import { jobTitle } from '@/features/core/job';
import { normalise } from '@/features/core/length/normalise';
import type { Job } from '@/features/core/model';
import { useActions, useAppState } from '@/features/state/hooks';
import { go } from '@/navigation/links';

import { JobRow } from './job-row';

/** A name typed with a curly apostrophe is found with a straight one. */
const searchable = (text: string): string => normalise(text).trim().toLowerCase();

export function JobsScreen(): ReactElement {
  const jobs = useAppState((state) => state.jobs);
  const incomplete = useAppState((state) => state.incomplete);
  const { createJob, deleteJob } = useActions();
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState<Job | null>(null);

  const wanted = searchable(search);
  const found = wanted === '' ? jobs : jobs.filter((job) => searchable(jobTitle(job)).includes(wanted));

  function startJob(): void {
    setSearch('');
    go.toEditor(createJob());
  }

  return (
    <Screen title="Jobs">
      <FlatList
        data={found}
        renderItem={({ item }) => <JobRow job={item} onDelete={setDeleting} />}
        ListHeaderComponent={
          <View style={page.stack}>
            {incomplete && (
              <Warning text="Some saved data could not be read. It is left as it is, and new work saves as usual." />
            )}
            {jobs.length > 0 && (
              <Input
                label="Search jobs"
                placeholder="Search jobs"
                inputMode="search"
                value={search}
                onChangeText={setSearch}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          jobs.length === 0 ? (
            <EmptyState
              title="No jobs yet"
              text="Copy a cut list, then tap New job, Paste and Run to see how many boards to buy."
            />
          ) : (
            <EmptyState title="No job has that name" text="Try fewer letters." />
          )
        }
        contentContainerStyle={[page.content, page.grow]}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={9}
        windowSize={5}
      />
      <Footer>
        <Button title="New job" kind="primary" onPress={startJob} style={page.grow} />
      </Footer>
      {deleting && (
        <Dialog
          title={`Delete ${jobTitle(deleting)}?`}
          message="Its cut list and all its runs go with it. This cannot be undone."
          choices={[{ title: 'Delete', kind: 'danger', onPress: () => deleteJob(deleting.id) }]}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}

import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Input } from '@/components/field';
import { Warning } from '@/components/message';
import { Footer, page, Screen } from '@/components/screen';
import { jobTitle } from '@/features/core/job';
import type { Job } from '@/features/core/model';
import { useActions, useAppState } from '@/features/state/hooks';
import { go } from '@/navigation/links';

import { JobList } from './job-list';

/** Under another screen the list stands still, or it would redraw with each keystroke there. */
function useJobsWhileInSight(): Job[] {
  const inSight = useIsFocused();
  const [lastSeen, setLastSeen] = useState<Job[]>([]);
  const jobs = useAppState((state) => (inSight ? state.jobs : lastSeen));
  if (jobs !== lastSeen) setLastSeen(jobs);
  return jobs;
}

export function JobsScreen(): ReactElement {
  const jobs = useJobsWhileInSight();
  const incomplete = useAppState((state) => state.incomplete);
  const { createJob, deleteJob } = useActions();
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState<Job | null>(null);

  function startJob(): void {
    setSearch('');
    go.toEditor(createJob());
  }

  return (
    <Screen title="Jobs">
      <View style={[page.content, page.stack, styles.top]}>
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
      <JobList jobs={jobs} search={useDeferredValue(search)} onDelete={setDeleting} />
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

const styles = StyleSheet.create({ top: { paddingBottom: 0 } });

import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/message';
import { Screen } from '@/components/screen';

import { go } from './links';

export function NotFoundScreen({ what = 'page' }: { what?: 'job' | 'run' | 'page' }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState title={`This ${what} is not here`} text="It was deleted, or it could not be read.">
        <Button title="Back to jobs" kind="primary" onPress={go.toJobs} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function recover(): void {
    // The screen that crashed would only crash again.
    router.replace('/');
    void retry();
  }
  return (
    <Screen title="Sorry">
      <EmptyState title="Something went wrong" text="Your saved jobs are still on this device.">
        <Button title="Back to jobs" kind="primary" onPress={recover} />
      </EmptyState>
    </Screen>
  );
}

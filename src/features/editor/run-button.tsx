import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { afterPaint } from '@/components/after-paint';
import { Button } from '@/components/button';
import { Spinner } from '@/components/spinner';
import { KEEP_FOCUS } from '@/components/touchable';
import { useActions, useServices } from '@/features/state/hooks';
import { go } from '@/navigation/links';

interface Props {
  jobId: string;
  blocked: boolean;
  onBlockedTap(): void;
}

export function RunButton({ jobId, blocked, onBlockedTap }: Props): ReactElement {
  const { runJob } = useActions();
  const { haptics } = useServices();
  const [running, setRunning] = useState(false);

  async function run(): Promise<void> {
    if (running) return;
    setRunning(true);
    Keyboard.dismiss();
    try {
      await afterPaint();
      // The last keystroke may have made an error that the button does not show yet.
      if (await runJob(jobId)) go.toResults(jobId);
      else warn();
    } finally {
      setRunning(false);
    }
  }

  function warn(): void {
    haptics.warning();
    onBlockedTap();
  }

  return (
    // A disabled button takes no taps, so the one that deserves a warning lands behind it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...KEEP_FOCUS}
      onPress={blocked ? warn : undefined}
      style={styles.place}
    >
      <Button
        title="Run"
        kind="primary"
        disabled={blocked}
        aria-busy={running}
        leading={running && <Spinner />}
        onPress={run}
        style={blocked && styles.untouchable}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 4 }, untouchable: { pointerEvents: 'none' } });

import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { afterPaint } from '@/components/after-paint';
import { Button } from '@/components/button';
import { Input } from '@/components/field';
import type { FormListHandle } from '@/components/form-list';
import { Footer, page, Screen } from '@/components/screen';
import { selectText } from '@/components/select-text';
import { Text } from '@/components/text';
import { SPACE } from '@/components/theme';
import { jobNameError } from '@/features/core/job';
import type { Job } from '@/features/core/model';
import { readJob } from '@/features/core/run/read-job';
import { LengthForm } from '@/features/length-entry/length-form';
import { useActions, useJob } from '@/features/state/hooks';
import { NotFoundScreen } from '@/navigation/dead-ends';
import { go, useJobParams } from '@/navigation/links';

import { JobFields } from './job-fields';
import { ListSummary } from './list-summary';
import { PasteButton } from './paste-button';
import { RunButton } from './run-button';
import { useListRewrites } from './use-list-rewrites';
import { useParsePanel } from './use-parse-panel';

export function EditorScreen(): ReactElement {
  const job = useJob(useJobParams().jobId);
  return job ? <Editor key={job.id} job={job} /> : <NotFoundScreen what="job" />;
}

function Editor({ job: { id, name, stock, kerf, boardsOnHand, list, lastRun } }: { job: Job }): ReactElement {
  const { editJob, notify } = useActions();
  const form = useRef<FormListHandle>(null);
  const fieldsView = useRef<View>(null);
  const listView = useRef<View>(null);
  const listInput = useRef<TextInput>(null);

  const reading = useMemo(
    () => readJob({ stock, kerf, boardsOnHand, list }),
    [stock, kerf, boardsOnHand, list],
  );
  const nameError = jobNameError(name);
  const setList = useCallback((text: string) => editJob(id, { list: text }), [editJob, id]);
  const { rewrite, fixLine, errorLineAt, undo } = useListRewrites(list, reading.list, setList);

  const goToLine = useCallback(
    (lineNo: number) => {
      const line = errorLineAt(lineNo);
      if (line) selectText(listInput.current, line.start, line.start + line.raw.length);
      form.current?.reveal(listView.current, 'top');
    },
    [errorLineAt],
  );
  const panel = useParsePanel(reading.list, fixLine, goToLine);

  function paste(change: (text: string) => string): void {
    rewrite(change);
    // A frame later the parse panel is there to scroll to.
    void afterPaint().then(() => form.current?.reveal(listView.current, 'top'));
  }

  function showFirstProblem(): void {
    const error = nameError === null ? reading.errors[0] : undefined;
    notify(error?.lineNo ? `Line ${error.lineNo}: ${error.message}` : (error?.message ?? nameError));
    form.current?.reveal((error?.field === 'list' ? listView : fieldsView).current, 'top');
  }

  return (
    <Screen
      title="Edit job"
      onBack={go.back}
      action={
        lastRun && <Button title="Last results" onPress={() => go.toResults(id)} style={styles.lastResults} />
      }
    >
      <LengthForm
        ref={form}
        {...panel}
        footer={
          <Footer>
            <PasteButton hasList={list.trim() !== ''} onPaste={paste} />
            {undo && <Button title="Undo" onPress={undo} style={page.grow} />}
            <RunButton
              jobId={id}
              blocked={nameError !== null || reading.order === null}
              onBlockedTap={showFirstProblem}
            />
          </Footer>
        }
      >
        <View ref={fieldsView} collapsable={false}>
          <JobFields
            {...{ id, name, stock, kerf, boardsOnHand }}
            boardsOnHandError={reading.errors.find(({ field }) => field === 'boardsOnHand')?.message ?? null}
          />
        </View>
        <View ref={listView} collapsable={false} style={styles.list}>
          <Text variant="label">Cut list</Text>
          <Input
            ref={listInput}
            label="Cut list"
            multiline
            placeholder="Paste or type your cuts"
            value={list}
            onChangeText={setList}
            style={[styles.listInput, list === '' && styles.emptyListInput]}
          />
          <ListSummary list={reading.list} />
        </View>
      </LengthForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastResults: { borderWidth: 0, backgroundColor: 'transparent' },
  list: { gap: SPACE.s, marginBottom: SPACE.s },
  listInput: { height: 156, paddingVertical: SPACE.s, textAlignVertical: 'top' },
  // Leaves room for the examples under it.
  emptyListInput: { height: 72 },
});

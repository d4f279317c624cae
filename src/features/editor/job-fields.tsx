import { memo, useCallback, type ReactElement } from 'react';

import { Field } from '@/components/field';
import { Rule, Ticket } from '@/components/layout';
import { jobNameError } from '@/features/core/job';
import type { LengthFieldName } from '@/features/core/length/fields';
import { LengthField } from '@/features/length-entry/length-field';
import { useActions, useDisplayMode, useJobText } from '@/features/state/hooks';

interface Props {
  jobId: string;
  boardsOnHandError: string | null;
}

/** Everything about a job but its list. */
export const JobFields = memo(function JobFields({ jobId, boardsOnHandError }: Props): ReactElement {
  const { editJob } = useActions();
  const mode = useDisplayMode();
  const name = useJobText(jobId, 'name');
  const stock = useJobText(jobId, 'stock');
  const kerf = useJobText(jobId, 'kerf');
  const boardsOnHand = useJobText(jobId, 'boardsOnHand');
  const setLength = useCallback(
    (field: LengthFieldName, text: string) => editJob(jobId, { [field]: text }),
    [editJob, jobId],
  );
  return (
    <Ticket>
      <Field
        label="Job name"
        value={name}
        error={jobNameError(name)}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={(text) => editJob(jobId, { name: text })}
      />
      <Rule />
      <LengthField name="stock" text={stock} mode={mode} onChange={setLength} />
      <Rule />
      <LengthField name="kerf" text={kerf} mode={mode} onChange={setLength} />
      <Rule />
      <Field
        label="Boards on hand"
        note="Optional"
        placeholder="Unlimited"
        value={boardsOnHand}
        error={boardsOnHandError}
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={(text) => editJob(jobId, { boardsOnHand: text })}
      />
    </Ticket>
  );
});

import { memo, useCallback, type ReactElement } from 'react';

import { Field } from '@/components/field';
import { Rule, Ticket } from '@/components/layout';
import { jobNameError } from '@/features/core/job';
import type { LengthFieldName } from '@/features/core/length/fields';
import type { Job } from '@/features/core/model';
import { LengthField } from '@/features/length-entry/length-field';
import { useActions, useDisplayMode } from '@/features/state/hooks';

interface Props extends Pick<Job, 'id' | 'name' | 'stock' | 'kerf' | 'boardsOnHand'> {
  boardsOnHandError: string | null;
}

/** Everything about a job but its list. */
export const JobFields = memo(function JobFields({
  id,
  name,
  stock,
  kerf,
  boardsOnHand,
  boardsOnHandError,
}: Props): ReactElement {
  const { editJob } = useActions();
  const mode = useDisplayMode();
  const setLength = useCallback(
    (field: LengthFieldName, text: string) => editJob(id, { [field]: text }),
    [editJob, id],
  );
  return (
    <Ticket>
      <Field
        label="Job name"
        value={name}
        error={jobNameError(name)}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={(text) => editJob(id, { name: text })}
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
        onChangeText={(text) => editJob(id, { boardsOnHand: text })}
      />
    </Ticket>
  );
});

import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { page } from '@/components/screen';
import { MAX_TEXT_LENGTH, TEXT_TOO_LONG } from '@/features/core/cut-list/limits';
import { useActions, useServices } from '@/features/state/hooks';

interface Props {
  hasList: boolean;
  onPaste(change: (list: string) => string): void;
}

export function PasteButton({ hasList, onPaste }: Props): ReactElement {
  const { clipboard } = useServices();
  const { notify } = useActions();
  const [undecided, setUndecided] = useState<string | null>(null);

  async function paste(): Promise<void> {
    // Text inputs hold plain line feeds, and positions in the list must match theirs.
    const pasted = (await clipboard.read()).replace(/\r\n?/g, '\n');
    if (pasted.trim() === '') notify('Nothing to paste');
    else if (pasted.length > MAX_TEXT_LENGTH) notify(`Not pasted. ${TEXT_TOO_LONG}`);
    else if (hasList) setUndecided(pasted);
    else onPaste(() => pasted);
  }

  return (
    <>
      <Button title="Paste" onPress={paste} style={page.grow} />
      {undecided !== null && (
        <Dialog
          title="This job already has a list"
          message="Add the pasted lines to it, or replace it with them?"
          choices={[
            {
              title: 'Add to the list',
              onPress: () => onPaste((list) => `${list.replace(/\n$/, '')}\n${undecided}`),
            },
            { title: 'Replace the list', onPress: () => onPaste(() => undecided) },
          ]}
          onClose={() => setUndecided(null)}
        />
      )}
    </>
  );
}

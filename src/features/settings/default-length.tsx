import { useRef, useState, type ReactElement } from 'react';

import { FIELD_RULES, readLengthField, type LengthFieldName } from '@/features/core/length/fields';
import { LengthField } from '@/features/length-entry/length-field';
import { useActions, useAppState } from '@/features/state/hooks';

const SETTING = { stock: 'defaultStock', kerf: 'defaultKerf' } as const;

/** Saves each valid entry as it is typed. An invalid one leaves the default as it was before the typing. */
export function DefaultLength({ name }: { name: LengthFieldName }): ReactElement {
  const settings = useAppState((state) => state.settings);
  const { changeSettings } = useActions();
  const { format } = FIELD_RULES[name];
  const saved = settings[SETTING[name]];
  const [text, setText] = useState(() => format(saved, 'fraction'));
  // 1300 passes through 1, 13 and 130, none of which was meant.
  const before = useRef(saved);

  return (
    <LengthField
      name={name}
      label={`Default ${name}`}
      text={text}
      mode={settings.displayMode}
      errorSuffix={`New jobs still use ${format(saved, settings.displayMode)}.`}
      onBegin={() => (before.current = saved)}
      onChange={(typed) => {
        setText(typed);
        changeSettings({ [SETTING[name]]: readLengthField(name, typed).value ?? before.current });
      }}
    />
  );
}

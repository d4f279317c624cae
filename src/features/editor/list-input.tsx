import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Input } from '@/components/field';
import { SPACE } from '@/components/theme';
import { useJobText } from '@/features/state/hooks';

interface Props {
  jobId: string;
  ref: Ref<TextInput>;
}

export const ListInput = memo(function ListInput({ jobId, ref }: Props): ReactElement {
  const [list, setList] = useJobText(jobId, 'list');
  return (
    <Input
      ref={ref}
      label="Cut list"
      multiline
      placeholder="Paste or type your cuts"
      value={list}
      onChangeText={setList}
      style={[styles.input, list === '' && styles.empty]}
    />
  );
});

const styles = StyleSheet.create({
  input: { height: 156, paddingVertical: SPACE.s, textAlignVertical: 'top' },
  // Leaves room for the examples under it.
  empty: { height: 72 },
});

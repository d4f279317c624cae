import { useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { page } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { SPACE } from '@/components/theme';
import type { Run } from '@/features/core/model';
import { describeMaterial } from '@/features/core/run/describe';
import type { BoardGroup, PieceCount } from '@/features/core/run/layout';
import type { Report } from '@/features/core/run/report';
import { countOf } from '@/features/core/words';
import { useActions, useServices } from '@/features/state/hooks';

import { BoardRow } from './board-row';
import type { Mark } from './mark-cut';
import { PieceLine } from './piece-line';

type Item = { heading: string } | { group: BoardGroup } | { toBuy: number } | { unplaced: PieceCount };

function itemsOf({ layout, unplaced, boardsNeeded }: Report): Item[] {
  const boards = layout.flatMap((material): Item[] => {
    const heading = describeMaterial(material);
    const groups = material.groups.map((group) => ({ group }));
    return heading === null ? groups : [{ heading }, ...groups];
  });
  if (unplaced.length === 0) return boards;
  const toBuy = layout.reduce((left, { boardCount }) => left - boardCount, boardsNeeded);
  return [...boards, { toBuy }, ...unplaced.map((piece) => ({ unplaced: piece }))];
}

const boardsOf = ({ first, count }: BoardGroup): number[] =>
  Array.from({ length: count }, (_, index) => first + index);

interface Props {
  run: Run;
  report: Report;
  readOnly: boolean;
  header: ReactElement;
}

export function LayoutList({ run, report, readOnly, header }: Props): ReactElement {
  const { markCut } = useActions();
  const { haptics } = useServices();
  const { id, jobId, stockLength, kerf } = run;
  const items = useMemo(() => itemsOf(report), [report]);
  const cut = useMemo(() => new Set(run.cutBoards), [run.cutBoards]);

  // Through a ref, so that a tick redraws its own row and no other.
  const latestCut = useRef(cut);
  useLayoutEffect(() => {
    latestCut.current = cut;
  });
  const mark = useCallback<Mark>(
    (group, isCut) => {
      const candidates = boardsOf(group).filter((index) => latestCut.current.has(index) !== isCut);
      const index = isCut ? candidates[0] : candidates.pop();
      if (index === undefined) return;
      if (isCut) haptics.light();
      markCut({ id, jobId }, index, isCut);
    },
    [haptics, id, jobId, markCut],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if ('heading' in item) return <Heading style={styles.heading}>{item.heading}</Heading>;
    if ('unplaced' in item) return <PieceLine piece={item.unplaced} mode={report.mode} />;
    if ('toBuy' in item) {
      return (
        <View style={styles.unplaced}>
          <Heading tone="danger">Unplaced</Heading>
          <Text>These pieces need {countOf(item.toBuy, 'more board')}.</Text>
        </View>
      );
    }
    const cutCount = boardsOf(item.group).filter((index) => cut.has(index)).length;
    return (
      <BoardRow
        {...{ stockLength, kerf, cutCount }}
        group={item.group}
        mode={report.mode}
        onMark={readOnly ? null : mark}
      />
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={page.content}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.xl },
  unplaced: { marginTop: SPACE.xl, marginBottom: SPACE.s },
});

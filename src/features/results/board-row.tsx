import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Ticket } from '@/components/layout';
import { page } from '@/components/screen';
import { Text } from '@/components/text';
import { BOX, makeStyles, MAX_WIDTH, SPACE } from '@/components/theme';
import type { DisplayMode } from '@/features/core/length/format';
import type { Plan } from '@/features/core/model';
import { describeBoards, describeOffcut, describeRepeats } from '@/features/core/run/describe';
import { countPieces, type BoardGroup } from '@/features/core/run/layout';

import { barShape } from './bar-shape';
import { BoardBar } from './board-bar';
import { MarkCut, type Mark } from './mark-cut';
import { PieceLine } from './piece-line';

interface Props extends Pick<Plan, 'stockLength' | 'kerf'> {
  group: BoardGroup;
  cutCount: number;
  mode: DisplayMode;
  onMark: Mark | null;
}

/** The page's padding and the ticket's, on both sides. */
const MARGINS = 2 * (2 * SPACE.m + BOX.borderWidth);

export const BoardRow = memo(function BoardRow({
  group,
  cutCount,
  mode,
  onMark,
  ...stock
}: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const size = { width: Math.min(width, MAX_WIDTH) - MARGINS, height: 36, fontSize: 12 };
  const { board, count } = group;
  return (
    <Ticket
      padded
      role="group"
      aria-label={describeBoards(group)}
      style={[page.item, cutCount === count && styles.done]}
    >
      <Row style={styles.ends}>
        <Text variant="strong">
          {describeBoards(group)}
          {count > 1 && (
            <Text variant="figure" tone="accent">
              {describeRepeats(group)}
            </Text>
          )}
        </Text>
        <Text variant="small" tone="muted">
          {describeOffcut(board, mode)}
        </Text>
      </Row>
      <BoardBar shape={barShape(board, stock, size, mode)} size={size} />
      <Row style={styles.cutsAndMark}>
        <View style={styles.cuts}>
          {countPieces(board.pieces).map((piece, index) => (
            <PieceLine key={index} piece={piece} mode={mode} />
          ))}
        </View>
        <MarkCut group={group} cutCount={cutCount} onMark={onMark} />
      </Row>
    </Ticket>
  );
});

const useStyles = makeStyles((colors) => ({
  done: { backgroundColor: colors.tint },
  ends: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
  cutsAndMark: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  cuts: { flexGrow: 1, maxWidth: '100%', gap: 2, alignSelf: 'flex-start' },
}));

import { Fragment, type ReactElement, type Ref } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from '@/components/text';
import { COLORS, SchemeContext } from '@/components/theme';
import {
  describeBoards,
  describeMaterial,
  describeOffcut,
  describePiece,
  describeRepeats,
} from '@/features/core/run/describe';
import { countPieces, type PieceCount } from '@/features/core/run/layout';
import { factsOf, headlineOf, type Report } from '@/features/core/run/report';

import { barShape } from './bar-shape';
import { BoardBar } from './board-bar';

/** The sheet is sized in the image's pixels, so that as much fits on it whatever the screen's density. */
const px = (pixels: number): number => pixels / PixelRatio.get();

/** iOS captures a much taller view as a blank image, with no error. */
export const TALLEST_SHEET = px(4000);
const BAR = { width: px(980), height: px(36), fontSize: px(19) };
/** Past this, the bars alone overrun the sheet. */
export const MOST_BARS = TALLEST_SHEET / BAR.height;

function Line({ size = 21, ...text }: Parameters<typeof Text>[0] & { size?: number }): ReactElement {
  return <Text allowFontScaling={false} {...text} style={[{ fontSize: px(size) }, text.style]} />;
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  title: string;
  report: Report;
  ref: Ref<View>;
}

/** The whole layout as one opaque view to capture: the screen's list mounts only the rows in sight. */
export function ImageSheet({ title, report, ...view }: Props): ReactElement {
  const { mode } = report;
  const inOneLine = (pieces: PieceCount[]): string =>
    pieces.map((piece) => describePiece(piece, mode)).join('  |  ');
  return (
    <SchemeContext value="light">
      <View {...view} collapsable={false} style={styles.sheet}>
        <View>
          <Line variant="title" size={36}>
            {title}
          </Line>
          <Line variant="title" size={52} tone="accent">
            {headlineOf(report)}
          </Line>
          {factsOf(report).map((fact) => (
            <Line key={fact} size={23}>
              {fact}
            </Line>
          ))}
        </View>
        {report.layout.map((material, index) => (
          <Fragment key={index}>
            {material.name !== null && (
              <Line variant="title" size={30}>
                {describeMaterial(material)}
              </Line>
            )}
            {material.groups.map((group) => (
              <View key={group.first} style={styles.board}>
                <View style={styles.caption}>
                  <Line variant="strong">{describeBoards(group) + describeRepeats(group)}</Line>
                  <Line style={styles.cuts}>{inOneLine(countPieces(group.board.pieces))}</Line>
                  <Line tone="muted">{describeOffcut(group.board, mode)}</Line>
                </View>
                <BoardBar shape={barShape(group.board, report, BAR, mode)} size={BAR} />
              </View>
            ))}
          </Fragment>
        ))}
        {report.unplaced.length > 0 && (
          <View>
            <Line variant="title" size={30} tone="danger">
              Unplaced
            </Line>
            <Line>{inOneLine(report.unplaced)}</Line>
          </View>
        )}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  sheet: { width: px(1040), padding: px(30), gap: px(18), backgroundColor: COLORS.light.paper },
  board: { gap: px(3) },
  caption: { flexDirection: 'row', gap: px(18) },
  cuts: { flex: 1 },
});

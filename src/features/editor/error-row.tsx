import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Row, Ticket } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, SPACE } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { ErrorLine } from '@/features/core/cut-list/types';

import { excerpt } from './read-row';
import type { FixLine } from './use-list-rewrites';

interface Props {
  line: ErrorLine;
  /** For each of the line's fixes, how many lines offer one of its kind. */
  alike: number[];
  onFix: FixLine;
  onGoTo(lineNo: number): void;
}

const contentOf = ({ line, alike }: Props): string =>
  JSON.stringify([line.lineNo, line.raw, line.message, line.fixes, alike]);

export const ErrorRow = memo(
  function ErrorRow({ line: { lineNo, raw, message, fixes }, alike, onFix, onGoTo }: Props): ReactElement {
    const styles = useStyles();
    const shared = fixes
      .map((fix, index) => ({ ...fix, lines: alike[index] ?? 1 }))
      .filter(({ lines }) => lines > 1);
    return (
      <Ticket role="group" aria-label={`Line ${lineNo}`} style={styles.ticket}>
        <Touchable
          accessibilityHint="Goes to this line"
          onPress={() => onGoTo(lineNo)}
          style={styles.problem}
        >
          <Text variant="strong" numberOfLines={2}>
            <Text variant="strong" tone="danger">{`Line ${lineNo}  `}</Text>
            {excerpt(raw)}
          </Text>
          <Text variant="small" tone="danger">
            {message}
          </Text>
        </Touchable>
        <View style={styles.fixes}>
          <Row>
            {fixes.map(({ kind, title }) => (
              <Button key={kind} title={title} onPress={() => onFix(lineNo, kind, 'line')} />
            ))}
          </Row>
          {shared.length > 0 && (
            <>
              <Text variant="label">On every line like this</Text>
              <Row>
                {shared.map(({ kind, kindTitle, lines }) => (
                  <Button
                    key={kind}
                    title={`${kindTitle} (${lines} lines)`}
                    onPress={() => onFix(lineNo, kind, 'all')}
                  />
                ))}
              </Row>
            </>
          )}
        </View>
      </Ticket>
    );
  },
  (old, next) => old.onFix === next.onFix && old.onGoTo === next.onGoTo && contentOf(old) === contentOf(next),
);

const useStyles = makeStyles((colors) => ({
  ticket: { borderColor: colors.danger, marginBottom: SPACE.s },
  problem: { padding: SPACE.m, paddingBottom: SPACE.s, gap: 2 },
  fixes: { padding: SPACE.m, paddingTop: 0, gap: SPACE.s },
}));

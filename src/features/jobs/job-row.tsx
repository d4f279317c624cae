import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/button';
import { Ticket } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, SPACE } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { formatDay } from '@/features/core/dates';
import { jobTitle } from '@/features/core/job';
import type { Job } from '@/features/core/model';
import { countOf, formatPercent } from '@/features/core/words';
import { go } from '@/navigation/links';

export const JobRow = memo(function JobRow({
  job,
  onDelete,
}: {
  job: Job;
  onDelete(job: Job): void;
}): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a mouse swipe also presses what is under it.
  const swiping = useRef(false);
  const { id, lastRun } = job;
  const title = jobTitle(job);

  return (
    <Ticket style={styles.ticket}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={() => {
          swipeable.current?.close();
          onDelete(job);
        }}
        renderRightActions={() => (
          <View aria-hidden style={styles.behind}>
            <Text variant="strong" tone="paper">
              Delete
            </Text>
          </View>
        )}
      >
        <View style={styles.row}>
          <Touchable onPress={() => swiping.current || go.toEditor(id)} style={styles.name}>
            <Text variant="figure" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="small" tone="muted">
              {formatDay(job.updatedAt)}
              {!lastRun && ' · not run yet'}
            </Text>
          </Touchable>
          {lastRun && (
            <Touchable
              aria-label={`${countOf(lastRun.boardsNeeded, 'board')}, ${formatPercent(lastRun.yieldPct)} yield, last results of ${title}`}
              onPress={() => swiping.current || go.toResults(id)}
              style={styles.result}
            >
              <Text variant="figure" tone="accent">
                {countOf(lastRun.boardsNeeded, 'board')}
              </Text>
              <Text variant="small" tone="muted">
                {formatPercent(lastRun.yieldPct)} yield
              </Text>
            </Touchable>
          )}
          <View style={styles.cell}>
            <IconButton
              icon="trash"
              label={`Delete ${title}`}
              onPress={() => swiping.current || onDelete(job)}
            />
          </View>
        </View>
      </Swipeable>
    </Ticket>
  );
});

const useStyles = makeStyles((colors) => ({
  ticket: { marginBottom: SPACE.s },
  row: { flexDirection: 'row', backgroundColor: colors.paper },
  name: { flex: 1, padding: SPACE.m },
  result: {
    minWidth: '31%',
    maxWidth: '40%',
    padding: SPACE.s,
    alignItems: 'center',
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  cell: { flexDirection: 'row', borderLeftWidth: 1, borderColor: colors.rule },
  behind: { justifyContent: 'center', paddingHorizontal: SPACE.xl, backgroundColor: colors.danger },
}));

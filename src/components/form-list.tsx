import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { page } from './screen';
import { SPACE } from './theme';

export interface FormListHandle {
  /** Scrolls a view into sight: as little as it takes, or all the way to the top. */
  reveal(view: Pick<View, 'measureInWindow'> | null, to?: 'top'): void;
}

export interface FormListProps<Item> extends Partial<Omit<FlatListProps<Item>, 'children'>> {
  ref?: Ref<FormListHandle>;
  children: ReactNode;
}

/** A scrolling form, with an optional long list under it. */
export function FormList<Item>({
  ref,
  children,
  data,
  renderItem,
  ...list
}: FormListProps<Item>): ReactElement {
  const frame = useRef<View>(null);
  const scroller = useRef<FlatList<Item>>(null);
  const offset = useRef(0);

  useImperativeHandle(ref, () => ({
    reveal(view, to) {
      frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) => {
        view?.measureInWindow((_viewX, top, _viewWidth, height) => {
          const toTop = top - frameTop - SPACE.xs;
          const toBottom = top + height - frameTop - frameHeight + SPACE.xs;
          const distance = to === 'top' ? toTop : Math.min(toTop, Math.max(toBottom, 0));
          if (distance !== 0)
            scroller.current?.scrollToOffset({ offset: offset.current + distance, animated: false });
        });
      });
    },
  }));

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <FlatList
        ref={scroller}
        data={data}
        renderItem={renderItem}
        ListHeaderComponent={<View style={page.stack}>{children}</View>}
        contentContainerStyle={page.content}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping takes the focus from an input that scrolls out of sight.
        removeClippedSubviews={false}
        scrollEventThrottle={16}
        onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

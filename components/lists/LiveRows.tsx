import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Skeleton, type SkeletonShape } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { EmptyStateProps } from '@/constants/ui';
import { useHeldBack } from '@/hooks/lists/useHeldBack';
import type { Live } from '@/hooks/lists/useLiveList';
import { usePullToRefresh } from '@/hooks/lists/usePullToRefresh';
import { useBottomClearance } from '@/hooks/ui/useBottomClearance';
import { useScrollToTop } from '@/lib/reactNavigation';
import type { Identified } from '@/lib/sync/source';
import { ConnectionNote } from './ConnectionNote';
import { NoRows } from './NoRows';
import { RowBoundary } from './RowBoundary';

/** Half the gap between two rows. */
const GUTTER = 6;
const AT_THE_TOP = 24;
/** As on a phone. In a browser FlashList would draw twice as far ahead. */
const DRAW_DISTANCE = 250;

export interface LiveRowsProps<Row> {
  list: Live<Row>;
  /** `previous` is there for headings between rows. Return a memoised component. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
  /** Lets the list recycle a row's views only for rows of the same kind. */
  kindOf?: (row: Row) => string;
  empty: EmptyStateProps;
  skeleton?: SkeletonShape;
  header?: ReactElement;
  columns?: number;
  /** For lists that grow at the top: new rows wait behind a button while someone is reading. */
  holdsNewRows?: boolean;
  /** A row to scroll to, such as the comment just sent. */
  revealedId?: string;
}

interface CellProps<Row> extends Pick<LiveRowsProps<Row>, 'renderRow'> {
  row: Row;
  previous: Row | undefined;
}

function PlainCell<Row>({ row, previous, renderRow }: CellProps<Row>): ReactElement {
  return (
    <View style={styles.cell}>
      <RowBoundary row={row} render={() => renderRow(row, previous)} />
    </View>
  );
}

// The cast keeps the type parameter, which `memo` loses.
const Cell = memo(PlainCell) as typeof PlainCell;

/** Draws any live list, with its loading, empty, failed and offline states, and its paging. */
export function LiveRows<Row extends Identified>(props: LiveRowsProps<Row>): ReactElement {
  const { list, renderRow, empty, skeleton = 'card', header, columns, holdsNewRows } = props;
  const { t } = useTranslation();
  const { shown, heldCount, setHolding } = useHeldBack(list.rows);
  const pull = usePullToRefresh(list);
  const paddingBottom = useBottomClearance();
  const scroller = useRef<FlashListRef<Row>>(null);
  useScrollToTop(scroller);

  const revealedIndex = shown.findIndex(({ id }) => id === props.revealedId);
  useEffect(() => {
    if (revealedIndex >= 0)
      void scroller.current?.scrollToIndex({ index: revealedIndex, viewPosition: 0.5 });
  }, [revealedIndex]);

  return (
    <View style={styles.frame}>
      <ConnectionNote of={list} />
      <FlashList<Row>
        ref={scroller}
        data={shown}
        numColumns={columns}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(row) => row.id}
        getItemType={(row?: Row) => row && props.kindOf?.(row)}
        renderItem={({ item, index }) => (
          <Cell row={item} previous={shown[index - 1]} renderRow={renderRow} />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <View style={styles.cell}>
            <NoRows of={list} skeleton={skeleton} empty={empty} />
          </View>
        }
        ListFooterComponent={
          list.hasMore && list.status === 'live' ? (
            <Skeleton still shape={skeleton} count={1} />
          ) : null
        }
        ListFooterComponentStyle={styles.cell}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        onViewableItemsChanged={({ viewableItems }) =>
          list.setVisibleIds(viewableItems.map(({ key }) => key))
        }
        onScroll={({ nativeEvent }) =>
          setHolding(!!holdsNewRows && nativeEvent.contentOffset.y > AT_THE_TOP)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        {...pull}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.md - GUTTER, paddingBottom }}
      />
      {heldCount > 0 && (
        <View style={styles.newRows}>
          <Button
            compact
            icon="arrow-up"
            label={t('lists.newRows', { count: heldCount })}
            onPress={() => scroller.current?.scrollToTop()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cell: { flexGrow: 1, padding: GUTTER },
  header: { paddingHorizontal: GUTTER },
  newRows: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});

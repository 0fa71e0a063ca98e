import type { LeadSummary } from '@lotlight/domain/lead';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { radii, sizes, space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLeadList } from '../../hooks/useLeads';
import type { LeadSelection } from '../../types/leads';
import { FailedState } from '../FailedState';
import { PullToRefresh } from '../PullToRefresh';
import { Skeleton } from '../Skeleton';
import { LeadRow } from './LeadRow';
import { NoLeads } from './NoLeads';

export interface LeadListProps {
  selection: LeadSelection;
  /** Scrolls with the rows, which leaves them space with large text or the keyboard. */
  header?: ReactElement;
  openId?: string;
  onOpen: (leadId: string) => void;
}

export function LeadList({ selection, header, openId, onOpen }: LeadListProps) {
  const { query, rows } = useLeadList(selection);
  const paddingBottom = useBottomInset();
  const list = useRef<FlashListRef<LeadSummary>>(null);
  const { status, q, mine, dueBy } = selection;

  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [status, q, mine, dueBy]);

  function renderEnd() {
    if (query.isError && (rows.length === 0 || query.isFetchNextPageError)) {
      return (
        <FailedState
          error={query.error}
          onRetry={rows.length > 0 ? query.fetchNextPage : query.refetch}
        />
      );
    }
    if (query.isPending || query.isFetchingNextPage) {
      return <RowSkeletons count={rows.length > 0 ? 1 : 4} />;
    }
    return rows.length === 0 ? <NoLeads {...selection} /> : null;
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={lead => lead.id}
      renderItem={({ item }) => (
        <LeadRow lead={item} selected={item.id === openId} onPress={onOpen} />
      )}
      // A lead that arrives at the top must push the others down, not hide above them.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
      }
      ListHeaderComponent={header}
      ListFooterComponent={renderEnd()}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function RowSkeletons({ count }: { count: number }) {
  return (
    <View
      role="progressbar"
      aria-label={commonText.loading}
      style={styles.skeletons}
    >
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={sizes.rowPhoto} radius={radii.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  skeletons: { gap: space.row },
});

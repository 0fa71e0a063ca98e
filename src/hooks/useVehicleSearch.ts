import { useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';
import type { VehicleFilter } from '../types/vehicles';
import { continueWith, lotCovers, searchLot, withoutTwins } from '../utils/lot';
import { useFormat } from './useFormat';
import { useLot, useVehiclePages } from './useVehicles';

const DEBOUNCE_MS = 200;

export type VehicleSearch = ReturnType<typeof useVehicleSearch>;

/** Returns matches from the cached lot until the server's pages replace them. */
export function useVehicleSearch({
  q: rawQuery,
  status,
  age,
  sort,
}: VehicleFilter) {
  const q = rawQuery?.trim() || undefined;
  const filter = useMemo(
    () => ({ q, status, age, sort }),
    [q, status, age, sort],
  );
  const [debouncedQuery] = useDebounce(q, DEBOUNCE_MS);
  const today = useFormat().today();
  const { data: lot, refetch: refetchLot } = useLot();
  const {
    data,
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useVehiclePages(filter, today, q === debouncedQuery);

  const isCovered = lot !== undefined && lotCovers(lot, filter);
  const cachedRows = useMemo(
    () => (lot ? searchLot(lot, filter, today) : []),
    [lot, filter, today],
  );
  const serverRows = useMemo(
    () => data && withoutTwins(data.pages.flatMap(page => page.items)),
    [data],
  );
  // After a failed request, an incomplete cache is better than no further rows.
  const appendsCachedRows = hasNextPage && (isCovered || error !== null);
  const rows = useMemo(
    () =>
      serverRows && appendsCachedRows
        ? continueWith(serverRows, cachedRows, filter)
        : (serverRows ?? cachedRows),
    [serverRows, cachedRows, filter, appendsCachedRows],
  );

  const isLotStale =
    isCovered &&
    (rows.length !== cachedRows.length ||
      rows.some((car, index) => !shallow(car, cachedRows[index])));
  useEffect(() => {
    if (isLotStale) {
      void refetchLot({ cancelRefetch: false });
    }
  }, [isLotStale, refetchLot]);

  const isComplete = isCovered || (serverRows !== undefined && !hasNextPage);

  // `onEndReached` fires once, possibly during a refetch, so its request is stored.
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  const nextCursor = isComplete ? null : data?.pages.at(-1)?.nextCursor;
  const shouldLoadMore =
    nextCursor && nextCursor === requestedCursor && !isFetching && !error;
  useEffect(() => {
    if (shouldLoadMore) {
      void fetchNextPage();
    }
  }, [shouldLoadMore, nextCursor, fetchNextPage]);

  return {
    rows,
    /** False while the server has, or may have, further matches. */
    isComplete,
    isFetching,
    /** Why further matches could not be loaded. */
    error: isComplete || isFetching ? null : error,
    loadMore: () => setRequestedCursor(nextCursor),
    retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}

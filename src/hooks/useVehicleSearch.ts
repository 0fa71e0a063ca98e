import { useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';
import type { VehicleFilter } from '../types/vehicles';
import { continueWith, lotCovers, searchLot, withoutTwins } from '../utils/lot';
import { useFormat } from './useFormat';
import { useLot, useVehiclePages } from './useVehicles';

const TYPING_PAUSE_MS = 200;

export type VehicleSearch = ReturnType<typeof useVehicleSearch>;

/** Answers at once from the kept lot; the server's answer then takes over. */
export function useVehicleSearch({
  q: typed,
  status,
  age,
  sort,
}: VehicleFilter) {
  const q = typed?.trim() || undefined;
  const filter = useMemo(
    () => ({ q, status, age, sort }),
    [q, status, age, sort],
  );
  const [pausedAt] = useDebounce(q, TYPING_PAUSE_MS);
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
  } = useVehiclePages(filter, today, q === pausedAt);

  const isCovered = lot !== undefined && lotCovers(lot, filter);
  const kept = useMemo(
    () => (lot ? searchLot(lot, filter, today) : []),
    [lot, filter, today],
  );
  const served = useMemo(
    () => data && withoutTwins(data.pages.flatMap(page => page.items)),
    [data],
  );
  const rows = useMemo(
    () =>
      served && isCovered && hasNextPage
        ? continueWith(served, kept, filter)
        : (served ?? kept),
    [served, kept, filter, isCovered, hasNextPage],
  );

  const lotIsBehind =
    isCovered &&
    (rows.length !== kept.length ||
      rows.some((car, index) => !shallow(car, kept[index])));
  useEffect(() => {
    if (lotIsBehind) {
      void refetchLot({ cancelRefetch: false });
    }
  }, [lotIsBehind, refetchLot]);

  const isComplete = isCovered || (served !== undefined && !hasNextPage);

  // A list asks for more only once, perhaps while its pages are being read again.
  const [wantedCursor, setWantedCursor] = useState<string | null>();
  const nextCursor = isComplete ? null : data?.pages.at(-1)?.nextCursor;
  const shouldLoadMore =
    nextCursor && nextCursor === wantedCursor && !isFetching && !error;
  useEffect(() => {
    if (shouldLoadMore) {
      void fetchNextPage();
    }
  }, [shouldLoadMore, nextCursor, fetchNextPage]);

  return {
    rows,
    /** False while the server has, or may have, further matches. */
    isComplete,
    /** Why those could not be loaded. */
    error: isComplete || isFetching ? null : error,
    loadMore: () => setWantedCursor(nextCursor),
    retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}

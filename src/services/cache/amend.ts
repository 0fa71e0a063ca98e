import type { QueryClient, QueryKey } from '@tanstack/react-query';

// Invalidating alone would join a first request that is already under way.
export async function readAgain(queryClient: QueryClient, queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Changes a cached answer. A request that left before the change starts over. */
export function amend<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (data?: Data) => Data | undefined,
) {
  const { dataUpdatedAt, isInvalidated } =
    queryClient.getQueryState(queryKey) ?? {};
  // News of one item makes the rest of an answer no fresher.
  queryClient.setQueryData<Data>(queryKey, change, {
    updatedAt: dataUpdatedAt,
  });
  if (queryClient.isFetching({ queryKey, exact: true })) {
    void readAgain(queryClient, queryKey);
  } else if (isInvalidated) {
    void queryClient.invalidateQueries({
      queryKey,
      exact: true,
      refetchType: 'none',
    });
  }
}

import type { Page } from '@lotlight/domain/fields';

export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

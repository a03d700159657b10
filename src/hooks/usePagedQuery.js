import { useInfiniteQuery } from '@tanstack/react-query';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Returns the query options of a `{ items, nextCursor }` list. */
export function buildPagedOptions({ fetchPage, ...options }) {
  return {
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  };
}

/** Queries a `{ items, nextCursor }` list. `data` is its first page, with every loaded item. */
export function usePagedQuery(options) {
  return useInfiniteQuery(buildPagedOptions({ select: mergePages, ...options }));
}

import type { SharedPage } from '@swardline/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../data/api';

export type SharedProject = ReturnType<typeof mergePages>;

/** A record that was edited between two requests is in both pages. The later version is kept. */
function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function mergePages({ pages }: InfiniteData<SharedPage>) {
  return {
    project: pages[0]?.project,
    assets: removeDuplicates(pages.flatMap((page) => page.assets)),
    areas: removeDuplicates(pages.flatMap((page) => page.areas)),
    isComplete: pages.at(-1)?.next === null,
  };
}

/** Loads every page of a shared project. `data` is available from the first page on. */
export function useSharedProject(token: string) {
  const query = useInfiniteQuery({
    queryKey: ['shared', token],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      api.getSharedPage(token, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: mergePages,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  return query;
}

import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { AnswerOf, AnyInput, CallOptions, InputOf } from '@windoor/client';
import type { Page, RouteName } from '@windoor/contract';
import { useMemo } from 'react';
import { api } from './api';
import { queryClient } from './cache';

export interface Reading<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface PagedReading<Row> {
  rows: Row[];
  error: Error | null;
  isPending: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refetch: () => unknown;
}

type PagedRoute = {
  [Name in RouteName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type RowOf<Name extends PagedRoute> = AnswerOf<Name> extends Page<infer Row> ? Row : never;

const call = <Answer>(name: RouteName, input: unknown, options: CallOptions) =>
  (api[name] as (...args: unknown[]) => Promise<Answer>)(input, options);

export const readOf = <Name extends RouteName>(name: Name, input?: InputOf<Name>) =>
  queryOptions({
    queryKey: [name, input ?? {}],
    queryFn: ({ signal }) => call<AnswerOf<Name>>(name, input, { signal }),
  });

export const useApiQuery = <Name extends RouteName>(
  name: Name,
  input?: InputOf<Name>,
  { enabled = true } = {},
) => useQuery({ ...readOf(name, input), enabled });

export function usePagedQuery<Name extends PagedRoute>(
  name: Name,
  input?: InputOf<Name>,
): PagedReading<RowOf<Name>> {
  const { query, ...rest } = (input ?? {}) as AnyInput;
  const result = useInfiniteQuery({
    queryKey: [name, 'pages', input ?? {}],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<Page<RowOf<Name>>>(name, { ...rest, query: { ...query, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.meta.nextCursor,
    placeholderData: keepPreviousData,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = result;
  return {
    rows: useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]),
    error: data ? null : result.error,
    isPending: result.isPending,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    refetch: () => result.refetch(),
  };
}

/** The rows of every cached page of a list, the most recently read first. */
export const cachedRows = <Name extends PagedRoute>(name: Name): RowOf<Name>[] =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [name, 'pages'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(
      ({ state }) => (state.data as InfiniteData<Page<RowOf<Name>>> | undefined)?.pages ?? [],
    )
    .flatMap((page) => page.data);

/** Puts changed rows in place of the server's, and new ones on top. */
export function withChanged<Row extends { id: string }>(
  rows: Row[],
  changed: Row[],
  belongs: (row: Row) => boolean,
): Row[] {
  const added = changed.filter((row) => belongs(row) && !rows.some(({ id }) => id === row.id));
  const kept = rows.map((row) => changed.find(({ id }) => id === row.id) ?? row);
  return [...added.reverse(), ...kept];
}

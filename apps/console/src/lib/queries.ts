import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { AnswerOf, AnyInput, Api, CallOptions, InputOf } from '@windoor/client';
import type { Page, RouteName } from '@windoor/contract';
import { useState } from 'react';
import { toast } from 'sonner';
import { api, explainError, refresh } from './api';
import { useT } from './i18n';

type PagedName = {
  [Name in RouteName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type RowOf<Name extends PagedName> = AnswerOf<Name> extends Page<infer Row> ? Row : never;

const call = <Answer>(name: RouteName, input: AnyInput, options: CallOptions) =>
  (api[name] as (input: AnyInput, options: CallOptions) => Promise<Answer>)(input, options);

interface QueryOptions {
  enabled?: boolean;
  /** Shows the last answer until the next arrives, so that a filter does not blank the page. */
  keepPrevious?: boolean;
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  { enabled = true, keepPrevious = false }: QueryOptions = {},
) {
  return useQuery<AnswerOf<Name>>({
    queryKey: [name, input],
    queryFn: ({ signal }) => call(name, input as AnyInput, { signal }),
    enabled,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  });
}

/** `data` holds the rows of every page read so far. */
export function usePagedQuery<Name extends PagedName>(name: Name, input: InputOf<Name>) {
  const { query, ...rest } = input as AnyInput;
  return useInfiniteQuery({
    queryKey: [name, input, 'paged'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      call<Page<RowOf<Name>>>(name, { ...rest, query: { ...query, cursor } }, { signal }),
    getNextPageParam: (page) => page.meta.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.data),
  });
}

/** Runs a write outside a form. A failure is toasted and resolves to undefined. */
export function useCommand() {
  const t = useT();
  const [busy, setBusy] = useState(false);

  async function run<Answer>(write: (client: Api) => Promise<Answer>) {
    setBusy(true);
    try {
      return await write(api);
    } catch (error) {
      toast.error(explainError(error, t));
      return undefined;
    } finally {
      await refresh();
      setBusy(false);
    }
  }

  return { run, busy };
}

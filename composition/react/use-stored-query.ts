import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { useWorkspace } from "@/composition/react/services-context";
import type { Workspace } from "@/composition/workspace";

/** Says no under a hidden tab or a covered screen, whose reads wait until it shows again. */
export const ScreenShownContext = createContext<() => boolean>(() => true);

type StoredQueryOptions = {
  enabled?: boolean;
  /** Also reads again every few seconds while samples are being stored. */
  followSamples?: boolean;
  /** Shows the last key's result while a new key loads. */
  keepPrevious?: boolean;
  /** Also reads again each time that its screen shows, for what changes outside the database. */
  onEachShow?: boolean;
};

type SharedOptions = {
  queryKey: QueryKey;
  enabled(): boolean;
  refetchOnMount: true | "always";
  meta: Pick<StoredQueryOptions, "followSamples" | "onEachShow">;
  placeholderData: typeof keepPreviousData | undefined;
};

function useSharedOptions(key: QueryKey, options: StoredQueryOptions): SharedOptions {
  const { enabled = true, followSamples, keepPrevious, onEachShow } = options;
  const isShown = useContext(ScreenShownContext);
  return {
    queryKey: [useWorkspace().key, ...key],
    enabled: () => enabled && isShown(),
    refetchOnMount: onEachShow ? "always" : true,
    meta: { followSamples, onEachShow },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads from storage, and again whenever a run changes. `key` must name all that `read` uses. */
export function useStoredQuery<Result>(
  key: QueryKey,
  read: (workspace: Workspace) => Promise<Result>,
  options: StoredQueryOptions = {},
): UseQueryResult<Result> {
  const workspace = useWorkspace();
  return useQuery({ ...useSharedOptions(key, options), queryFn: () => read(workspace) });
}

export type StoredRead<Result> = [key: QueryKey, read: (workspace: Workspace) => Promise<Result>];

/** Reads what a screen is about to ask for, so that it is drawn once, and whole. It never fails. */
export function useReadAhead(): (...what: StoredRead<unknown>) => Promise<void> {
  const cache = useQueryClient();
  const workspace = useWorkspace();
  return (key, read) =>
    cache.prefetchQuery({ queryKey: [workspace.key, ...key], queryFn: () => read(workspace) });
}

export type StoredPages<Page> = Pick<
  UseInfiniteQueryResult<InfiniteData<Page>>,
  "data" | "error" | "hasNextPage" | "isFetching" | "refetch"
> & {
  /** Does nothing while the pages wait to be read again: one more would pass them off as fresh. */
  readNextPage(): void;
};

/** The same for a paged list. The first page's cursor is null, and so is the one after the last. */
export function useStoredPages<Page, Cursor>(
  key: QueryKey,
  read: (workspace: Workspace, cursor: Cursor | null) => Promise<Page>,
  cursorAfter: (page: Page) => Cursor | null,
  options: StoredQueryOptions = {},
): StoredPages<Page> {
  const cache = useQueryClient();
  const workspace = useWorkspace();
  const shared = useSharedOptions(key, options);
  const query = useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, Cursor | null>({
    ...shared,
    queryFn: ({ pageParam }) => read(workspace, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: cursorAfter,
  });
  const { data, error, hasNextPage, isFetching, refetch, fetchNextPage } = query;
  function readNextPage(): void {
    if (!cache.getQueryState(shared.queryKey)?.isInvalidated)
      fetchNextPage({ cancelRefetch: false });
  }
  return { data, error, hasNextPage, isFetching, refetch, readNextPage };
}

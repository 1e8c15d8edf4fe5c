import type { Answer, Route } from "@larder/contract";
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isShownInline, showFieldErrors, type FormLike } from "./form";
import { invalidate, keyOf, type PagedRoute } from "./query-client";
import { request, type Input, type Optional, type RequestOptions } from "./request";
import type { RequestError } from "./request-error";

type ReadOptions = {
  enabled?: boolean;
  staleTime?: number;
  refetchOnMount?: boolean;
  refetchOnReconnect?: boolean;
  refetchOnWindowFocus?: boolean;
  /** Keeps the last answer on screen while one for a new input loads. */
  keepPrevious?: boolean;
  /** Whether the answer is kept for offline use. By default it is while there is room, unless it has a search text `q`. */
  saved?: "never" | "always";
};

type QueryOptions<R extends Route> = ReadOptions & {
  refetchInterval?: number | false;
  /** Shown until the answer comes, such as the row that was tapped. */
  placeholder?: () => Answer<R> | undefined;
};

type Args<R extends Route, Options> = [...Optional<Input<R>>, options?: Options];
type LooseInput = { query?: { q?: string; cursor?: string } };

const UNSAVED_LIFETIME_MS = 5 * 60_000;

function common(
  input: LooseInput,
  { keepPrevious, saved = input.query?.q ? "never" : undefined, ...rest }: ReadOptions,
) {
  return {
    ...rest,
    meta: { saved },
    ...(saved === "never" && { gcTime: UNSAVED_LIFETIME_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

function read(route: Route, input: LooseInput, signal: AbortSignal): Promise<unknown> {
  return request(route, { ...(input as Input<Route>), signal });
}

/** One answer: `useApiQuery(api.getOrder, { params: { id } })`. */
export function useApiQuery<R extends Route>(
  route: R,
  ...args: Args<R, QueryOptions<R>>
): UseQueryResult<Answer<R>, RequestError>;
export function useApiQuery(
  route: Route,
  input: LooseInput = {},
  { placeholder, ...options }: QueryOptions<Route> = {},
): UseQueryResult<unknown, RequestError> {
  return useQuery<unknown, RequestError>({
    ...common(input, options),
    ...(placeholder && { placeholderData: placeholder }),
    queryKey: keyOf(route, input, "one"),
    queryFn: ({ signal }) => read(route, input, signal),
  });
}

/** A list that pages by cursor, ready for `PagedList`: `useApiPages(api.listOrders, { query: { status } })`. */
export function useApiPages<R extends PagedRoute>(
  route: R,
  ...args: Args<R, ReadOptions>
): UseInfiniteQueryResult<InfiniteData<Answer<R>>, RequestError>;
export function useApiPages(
  route: Route,
  input: LooseInput = {},
  options: ReadOptions = {},
): UseInfiniteQueryResult<InfiniteData<unknown>, RequestError> {
  return useInfiniteQuery({
    ...common(input, options),
    queryKey: keyOf(route, input, "pages"),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) => read(route, { ...input, query: { ...input.query, cursor: pageParam } }, signal),
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
}

type Variables<R extends Route> = Input<R> & RequestOptions;

type WriteOptions<R extends Route> = {
  /** Refetched after a success, in the background. */
  invalidates?: Route[];
  onSuccess?: (answer: Answer<R>, input: Variables<R>) => unknown;
  onError?: (error: RequestError, input: Variables<R>) => unknown;
  /** Takes the messages of a 422, each under its own field. */
  form?: FormLike;
};

export type Write<R extends Route> = UseMutationResult<Answer<R>, RequestError, Variables<R>> & {
  /** The error for `WriteError`: null when the form's fields already show all of it. */
  formError: RequestError | null;
  /** Sends the last input again. */
  retry: () => void;
};

/** A write: `useApiMutation(api.invite, { invalidates: [api.listInvitations], form }).mutate({ body })`. */
export function useApiMutation<R extends Route>(route: R, options: WriteOptions<R> = {}): Write<R> {
  const { invalidates = [], onSuccess, onError, form } = options;
  const mutation = useMutation<Answer<R>, RequestError, Variables<R>>({
    mutationFn: (input) => request<Route>(route, input as Input<Route>) as Promise<Answer<R>>,
    onSuccess: (answer, input) => {
      void invalidate(...invalidates);
      return onSuccess?.(answer, input);
    },
    onError: (error, input) => {
      if (form) {
        showFieldErrors(form, error);
      }
      return onError?.(error, input);
    },
  });
  return {
    ...mutation,
    formError: form && isShownInline(form, mutation.error) ? null : mutation.error,
    retry: () => mutation.variables && mutation.mutate(mutation.variables),
  };
}

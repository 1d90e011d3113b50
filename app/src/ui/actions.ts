import type { Endpoint, InputOf, OutputOf } from '@flipwright/core/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError, call, errorMessage, hasErrorCode } from '@/api/client';
import { refresh } from '@/api/queries';
import { session } from '@/api/session-state';
import { saveFile } from '@/platform/files';
import { showToast } from './toast';

/** Shows a failure as a toast, with Retry where that may help. */
export function showFailure(error: unknown, retry?: () => void): void {
  // Sign-in has just covered the screen, and says why.
  if (hasErrorCode(error, 'unauthenticated') && session.status === 'expired') return;
  const action = retry && error instanceof ApiError && error.isPassing ? { label: 'Retry', onPress: retry } : undefined;
  showToast(errorMessage(error), { tone: 'loss', action });
}

interface MutationChoices<Input, Output> {
  /** Endpoints whose answers the change outdates. */
  refreshes?: Endpoint[];
  onSuccess?(output: Output, input: Input): unknown;
}

/** Any action that can fail: the failure becomes a toast. */
export function useAction<Input = void, Output = unknown>(
  act: (input: Input) => Promise<Output>,
  { refreshes = [], onSuccess }: MutationChoices<Input, Output> = {},
): UseMutationResult<Output, Error, Input> {
  const mutation: UseMutationResult<Output, Error, Input> = useMutation({
    mutationFn: (input) => act(input),
    onSuccess: (output, input) => Promise.all([refresh(...refreshes), onSuccess?.(output, input)]),
    onError: (error, input) => showFailure(error, () => mutation.mutate(input)),
  });
  return mutation;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  choices?: MutationChoices<InputOf<E>, OutputOf<E>>,
): UseMutationResult<OutputOf<E>, Error, InputOf<E>> {
  return useAction((input: InputOf<E>) => call(endpoint, input), choices);
}

/** Fetches a file, then downloads it on the web or opens the share sheet on a phone. */
export function useDownload<E extends Endpoint>(endpoint: E): UseMutationResult<void, Error, InputOf<E>> {
  return useAction(async (input: InputOf<E>) =>
    saveFile((await call(endpoint, input)) as Parameters<typeof saveFile>[0]),
  );
}

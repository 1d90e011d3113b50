import { chooseForUpload, confirmUpload, discardUpload, getMarketData, getUpload } from '@flipwright/core/api/imports';
import { isAtWork, type ImportChoices, type Upload } from '@flipwright/core/imports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiMutation } from '@/ui/actions';
import { apiQuery, queryClient, queryKeyOf, remember } from '@/api/queries';

const POLL_MS = 400;

export interface UploadControls {
  query: UseQueryResult<Upload>;
  /** A request is on its way. */
  isBusy: boolean;
  /** Adds to the choices made so far. */
  choose(choices: ImportChoices): void;
  confirm(): void;
  discard(): void;
}

export function useUpload(id: string, onDiscarded: () => void): UploadControls {
  const query = useQuery({
    ...apiQuery(getUpload, { id }),
    refetchInterval: ({ state }) => (state.data && isAtWork(state.data) ? POLL_MS : false),
  });
  async function show(upload: Upload): Promise<void> {
    await queryClient.cancelQueries({ queryKey: queryKeyOf(getUpload, { id }) });
    await remember(getUpload, { id }, upload);
  }
  const choosing = useApiMutation(chooseForUpload, { onSuccess: show });
  const confirming = useApiMutation(confirmUpload, { onSuccess: show, refreshes: [getMarketData] });
  const discarding = useApiMutation(discardUpload, { onSuccess: onDiscarded, refreshes: [getMarketData] });

  const isImported = query.data?.status === 'imported';
  useEffect(() => {
    // New data can change any address, comp or lead that is cached.
    if (isImported) void queryClient.invalidateQueries();
  }, [isImported]);

  return {
    query,
    isBusy: choosing.isPending || confirming.isPending || discarding.isPending,
    choose: (choices) => choosing.mutate({ id, choices: { ...query.data?.choices, ...choices } }),
    confirm: () => confirming.mutate({ id }),
    discard: () => discarding.mutate({ id }),
  };
}

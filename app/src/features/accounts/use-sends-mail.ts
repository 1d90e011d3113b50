import { getClientSettings } from '@flipwright/core/api/health';
import { useApiQuery } from '@/api/queries';

/** Undefined until the server has said. */
export function useSendsMail(): boolean | undefined {
  return useApiQuery(getClientSettings, {}).data?.sendsMail;
}

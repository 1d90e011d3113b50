import { useRef } from 'react';
import { newId } from './new-id';

/** The same content gets the same id until it is `done`, so a retry has one effect and changed words are not dropped. */
export function useRequestId(): { idFor(content: object): string; done(): void } {
  const ids = useRef<Record<string, string>>({});
  return {
    idFor: (content) => (ids.current[JSON.stringify(content)] ??= newId()),
    done: () => void (ids.current = {}),
  };
}

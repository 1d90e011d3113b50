import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { proxy, useSnapshot } from 'valtio';

/** Modals that may have to cover the app at any moment, such as signing in again. */
export const Interruptions = createContext<ReactNode>(null);

const hosts = proxy<string[]>([]);

function Host({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  useEffect(() => {
    hosts.push(id);
    return () => void hosts.splice(hosts.indexOf(id), 1);
  }, [id]);
  // A sheet that an interruption opens is no host for it.
  return useSnapshot(hosts).at(-1) === id && <Interruptions value={null}>{children}</Interruptions>;
}

/** One in the shell and one in each sheet. The newest shows them, because iOS shows a second modal only from inside the first. */
export function InterruptionHost(): ReactNode {
  const interruptions = use(Interruptions);
  return interruptions && <Host>{interruptions}</Host>;
}

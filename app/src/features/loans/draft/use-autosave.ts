import { getApplication, saveDraft } from '@flipwright/core/api/loans';
import type { AnswerName, Answers } from '@flipwright/core/loans';
import { useEffect, useState } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { ApiError, call } from '@/api/client';
import { showFailure } from '@/ui/actions';
import { refresh } from '@/api/queries';
import { warnBeforeClosing } from '@/platform/startup';
import { useLeaveGuard } from '@/ui';
import { showApplication } from '../use-applications';

const PAUSE_MS = 500;
const RETRY_MS = 3000;

export type SaveState = 'saved' | 'saving' | 'failed';

/** Sends the answers that were changed, one request at a time, whenever typing pauses. */
class DraftSaver {
  readonly status = proxy<{ state: SaveState }>({ state: 'saved' });
  /** Typed here, and not yet on the server. */
  unsaved: Partial<Answers> = {};
  private isOpen = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private sending: Promise<unknown> = Promise.resolve();

  constructor(private readonly id: string) {}

  change<Name extends AnswerName>(name: Name, value: Answers[Name]): void {
    this.unsaved[name] = value;
    if (this.status.state === 'saved') this.status.state = 'saving';
    this.saveAfter(PAUSE_MS);
  }

  /** Nothing more is sent, once what is on its way has arrived. */
  async discard(): Promise<void> {
    await this.sending;
    clearTimeout(this.timer);
    this.unsaved = {};
    this.status.state = 'saved';
  }

  /** Gives the function for leaving the screen, which sends the last changes. Failed ones were given up by then. */
  open(): () => void {
    this.isOpen = true;
    return () => {
      this.isOpen = false;
      if (this.status.state === 'saving') this.saveAfter(0);
      else clearTimeout(this.timer);
    };
  }

  private saveAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.save().catch((error: unknown) => this.recover(error)), delayMs);
  }

  private recover(error: unknown): void {
    this.status.state = 'failed';
    if (!this.isOpen) return showFailure(error, () => this.saveAfter(0));
    // It was submitted or deleted on another device.
    if (error instanceof ApiError && ['conflict', 'not_found'].includes(error.code)) void refresh(getApplication);
    else this.saveAfter(RETRY_MS);
  }

  /** Text that is not a number yet waits in its field. */
  private sendable(): [AnswerName, unknown][] {
    return Object.entries(this.unsaved).filter(([, value]) => !Number.isNaN(value)) as [AnswerName, unknown][];
  }

  private save(): Promise<void> {
    const result = this.sending.then(async () => {
      const sent = this.sendable();
      if (sent.length > 0)
        await showApplication(await call(saveDraft, { id: this.id, answers: Object.fromEntries(sent) }));
      for (const [name, value] of sent) if (this.unsaved[name] === value) delete this.unsaved[name];
      this.status.state = this.sendable().length === 0 ? 'saved' : 'saving';
    });
    this.sending = result.catch(() => undefined);
    return result;
  }
}

export function useAutosave(id: string): { saver: DraftSaver; saveState: SaveState } {
  const [saver] = useState(() => new DraftSaver(id));
  const saveState = useSnapshot(saver.status).state;
  useEffect(() => saver.open(), [saver]);
  useEffect(() => (saveState === 'saving' ? warnBeforeClosing() : undefined), [saveState]);
  useLeaveGuard(saveState === 'failed');
  return { saver, saveState };
}

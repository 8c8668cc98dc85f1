import { type Api, UnreachableError } from '@windoor/client';
import { useRef, useState } from 'react';
import { translator } from '@/i18n';
import { useConnection } from '@/stores/connection';
import { toast } from '@/ui/toast';
import { api } from './api';
import { refreshReads } from './cache';
import { explain, NeedsAttentionError } from './errors';
import { currentQueue } from './queue/store';

interface CommandOptions {
  /** The id of a lead or quote whose saved changes must reach the server first. */
  flush?: string;
}

/** Does something that needs the server's answer now, and then shows its effect on every screen. */
export async function command<T>(
  act: (api: Api) => Promise<T>,
  { flush }: CommandOptions = {},
): Promise<T> {
  if (!useConnection.getState().connected) throw new UnreachableError('No network');
  const outcome = flush ? await currentQueue().flush(flush) : 'sent';
  if (outcome === 'refused') throw new NeedsAttentionError();
  if (outcome === 'waiting') throw new UnreachableError('Changes are still waiting');
  try {
    const answer = await act(api);
    await refreshReads();
    return answer;
  } catch (error) {
    // A refusal often means that the screen is out of date.
    void refreshReads();
    throw error;
  }
}

/** `command` for a button: one at a time, and a failure is shown and answers `undefined`. */
export function useCommand() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run<T>(act: (api: Api) => Promise<T>, options?: CommandOptions) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await command(act, options);
    } catch (error) {
      toast.error(explain(error, translator()));
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  run.busy = busy;
  return run;
}

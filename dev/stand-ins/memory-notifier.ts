import type { Alert } from '@apricate/rules';
import type { StoreApi } from 'zustand';
import type { Notifier, Permission } from '@/ports';

export interface Inbox {
  permission: Permission;
  /** What the person says when asked. */
  answer: Permission;
  /** Makes every attempt to schedule fail. */
  failing: boolean;
  pending: Alert[];
  arrived: Alert[];
}

export const EMPTY_INBOX: Inbox = {
  permission: 'undetermined',
  answer: 'granted',
  failing: false,
  pending: [],
  arrived: [],
};

export interface MemoryNotifier extends Notifier {
  /** Moves the alerts whose time has come from `pending` to `arrived`. */
  fire(): void;
  tap(id: string): void;
}

/** A Notifier that is a list which tests and the dev panel can read and fire. */
export function createMemoryNotifier(inbox: StoreApi<Inbox>, now: () => number): MemoryNotifier {
  const others = (id: string): Alert[] => inbox.getState().pending.filter((alert) => alert.id !== id);
  let onTap: ((id: string) => void) | undefined;
  let launchedBy: string | undefined;

  function fire(): void {
    const { pending, arrived } = inbox.getState();
    const due = pending.filter(({ at }) => at <= now());
    if (due.length > 0) inbox.setState({ pending: pending.slice(due.length), arrived: [...arrived, ...due] });
  }

  return {
    fire,
    async schedule(id, at, title, body) {
      if (inbox.getState().failing) throw new Error('The system refused the alert.');
      inbox.setState({ pending: [...others(id), { id, at, title, body }].sort((a, b) => a.at - b.at) });
      fire();
    },
    cancel: async (id) => inbox.setState({ pending: others(id) }),
    cancelAll: async () => inbox.setState({ pending: [], arrived: [] }),
    pending: async () => inbox.getState().pending,
    permission: async () => inbox.getState().permission,
    async requestPermission() {
      const { permission, answer } = inbox.getState();
      if (permission === 'undetermined') inbox.setState({ permission: answer });
      return inbox.getState().permission;
    },
    onTap(listener) {
      onTap = listener;
      if (launchedBy) listener(launchedBy);
      launchedBy = undefined;
      return () => (onTap = undefined);
    },
    tap(id) {
      if (onTap) onTap(id);
      else launchedBy = id;
    },
  };
}

const MAX_UNDO_STEPS = 100;

export interface History<T> {
  past: T[];
  present: T;
  future: T[];
  /** The drag or typing that made the present, while it can still go on. */
  gesture?: string;
}

export const startHistory = <T>(present: T): History<T> => ({ past: [], present, future: [] });

const continues = <T>(history: History<T>, gesture?: string) =>
  gesture !== undefined && gesture === history.gesture;

/**
 * Every edit of one gesture starts from the state before the gesture and shares one undo step.
 * So typing 3000 does not squeeze the layout on its way through 300.
 */
export function record<T>(
  history: History<T>,
  edit: (state: T) => T,
  gesture?: string,
): History<T> {
  const { past, present } = continues(history, gesture) ? undo(history) : history;
  return {
    past: [...past, present].slice(-MAX_UNDO_STEPS),
    present: edit(present),
    future: [],
    gesture,
  };
}

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<T>(history: History<T>): History<T> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}

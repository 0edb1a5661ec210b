/** The user cancelled a long-running task. */
export class CancellationError extends Error {}

/** Passed to a long-running function, so that its caller can show progress and cancel it. */
export interface TaskContext {
  signal: AbortSignal;
  reportProgress: (completedCount: number, totalCount: number) => void;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError('signal was aborted');
}

/** Lets pending touches and renders run, then rejects if `signal` has been aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  // React Native's `setImmediate` is a microtask, which would run before them.
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal) throwIfCancelled(signal);
}

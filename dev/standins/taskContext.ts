import type { TaskContext } from '../../src/shared/lib';

export function createTaskContext(
  controller: AbortController = new AbortController(),
): TaskContext {
  return { signal: controller.signal, reportProgress: () => undefined };
}

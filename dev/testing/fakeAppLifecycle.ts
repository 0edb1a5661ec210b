import type { AppLifecycle, AppLifecycleState } from '../../src/shared/services';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: AppLifecycleState) => void>();

  subscribe(listener: (state: AppLifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitState(state: AppLifecycleState): void {
    for (const listener of [...this.listeners]) listener(state);
  }
}

/** 'inactive' is iOS's transitional state: the app switcher, or a system prompt over the app. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls `listener` on each change. Returns a function that unsubscribes. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}

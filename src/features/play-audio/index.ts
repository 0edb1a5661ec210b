export { playbackLocales } from './locales';
export type { SleepTimerChoice } from './model/playbackState';
export { registerPlaybackHandler } from './model/playerRegistry';
export { usePlaybackQueue, usePlaybackState, usePlayer } from './ui/playerHooks';
export { usePlaybackSession } from './ui/usePlaybackSession';

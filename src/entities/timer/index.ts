export * from './model/timer';
export * from './model/timerQueries';
export { readTimers, updateTimer } from './model/timerRepository';

export * from './agenda';
export * from './navigationHooks';
export * from './routes';
export * from './toolDefinition';
export * from './useWakeLock';

export * from './navigationHooks';
export * from './routes';
export * from './toolDefinition';

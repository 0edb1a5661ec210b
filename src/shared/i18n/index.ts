export * from './formatter';
export * from './formatterContext';
export * from './getErrorMessage';
export * from './languages';
export * from './locales';
export * from './translation';

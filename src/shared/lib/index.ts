export * from './createRequiredContext';
export * from './fileNames';
export * from './generateId';
export * from './paths';
export * from './searchText';
export * from './task';

export * from './createRequiredContext';
export * from './dataUri';
export * from './fileNames';
export * from './generateId';
export * from './localDate';
export * from './paths';
export * from './searchText';
export * from './task';

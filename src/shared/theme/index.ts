export * from './colors';
export * from './themeContext';
export * from './themes';
export * from './tokens';

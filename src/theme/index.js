export * from './badges';
export * from './colors';
export * from './families';
export * from './liquidTones';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';

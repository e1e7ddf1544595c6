export * from './palettes';
export * from './themedStyles';
export * from './tokens';

export * from './tokens';
export * from './typography';

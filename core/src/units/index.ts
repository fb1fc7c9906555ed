export * from './area';
export * from './formatNumber';
export * from './length';
export * from './numberTextSchema';
export * from './parseNumber';

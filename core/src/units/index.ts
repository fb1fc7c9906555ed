export * from './area';
export * from './formatDate';
export * from './formatNumber';
export * from './length';
export * from './numberTextSchema';
export * from './parseNumber';

export * from './speciesSearch';

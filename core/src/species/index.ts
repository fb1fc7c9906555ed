export * from './speciesSearch';
export { foldText } from './splitWords';

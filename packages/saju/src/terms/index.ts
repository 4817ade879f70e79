export { withHonorific } from '../honorific';
export { elementOf, isYang } from '../rules/characters';
export * from './characters';
export * from './names';
export * from './particle';
export * from './termIds';

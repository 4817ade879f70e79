export { findingsFor } from './findings';
export { headlineFor } from './headline';
export { periodFindings } from './periods';

export { ConsentBlock } from './ConsentBlock';
export { ProviderFacts } from './ProviderFacts';
export { useConsent } from './useConsent';

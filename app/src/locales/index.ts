export { useLocale, useLocalized } from './hooks';
export { i18n } from './i18n';

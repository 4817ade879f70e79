export { BirthFields } from './BirthFields';
export { describeBirth } from './birthWords';
export { submitBirth, useBirthForm, type BirthForm } from './useBirthForm';

export { BirthFields } from './BirthFields';
export { submitBirth, useBirthForm, type BirthForm } from './useBirthForm';

export { ActualEndForm } from './actual-end-form';
export { strings as looseEndStrings } from './strings';

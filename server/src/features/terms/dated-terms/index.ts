export { changeTermsFrom } from './change-terms';

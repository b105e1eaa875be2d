export { sharedTermsOf, type SharedTerms } from './shared-terms';

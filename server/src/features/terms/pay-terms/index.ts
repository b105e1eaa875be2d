export { loadPayTerms, type PayTerms } from './load-pay-terms';

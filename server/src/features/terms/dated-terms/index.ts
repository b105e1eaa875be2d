export { assertListed } from './assert-listed';
export { changeTerms, type TermsChange } from './change-terms';
export { daySubject, readTermRevision, readTermRevisions, reviseTerms } from './term-revisions';

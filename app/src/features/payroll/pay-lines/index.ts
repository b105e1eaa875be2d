export { useRuleSentence } from './use-rule-sentence';
export { useLineTitle } from './use-line-title';
export { ExplainedLine } from './explained-line';
export { explainLine } from './explain-line';

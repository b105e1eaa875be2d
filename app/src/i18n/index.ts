export { commonStrings } from './common-strings';
export { describeIssue } from './describe-issue';
export { createFormat, type Format } from './format';
export { FormatContext, useFormat, useStrings } from './format-context';
export { describeFailure, describeReason } from './problems';
export { punchRemedies } from './problems/punch';
export { plural, translated, type Translated } from './translated';

import type { Feature } from '../../../feature';
import { archivePattern } from './archive-pattern';
import { assignPattern } from './assign-pattern';
import { createPattern } from './create-pattern';
import { listPatterns } from './list-patterns';
import { removePatternEdit, updatePattern } from './update-pattern';

export const patternsFeature: Feature = {
  useCases: {
    listPatterns,
    createPattern,
    updatePattern,
    removePatternEdit,
    archivePattern,
    assignPattern,
  },
};

export { findPattern, patternNames } from './pattern-rows';

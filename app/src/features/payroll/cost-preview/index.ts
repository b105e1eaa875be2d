export { CostPreview } from './cost-preview';
export { useOverlapFixes } from './overlap-notice';
export { UnlockPreview, useUnlockPreview } from './unlock-preview';

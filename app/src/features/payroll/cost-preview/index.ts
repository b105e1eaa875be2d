export { CostPreview } from './cost-preview';

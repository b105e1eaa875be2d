export { useWarningText } from './use-warning-text';

export { CompanyFields } from './company-fields';

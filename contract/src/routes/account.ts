import { defineRoutes } from '../route';

export const accountRoutes = defineRoutes({
  downloadMyData: {
    method: 'GET',
    path: '/me/data',
    summary: 'All that is held on the caller, in every company they have been in',
    access: 'user',
    download: 'application/json',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; its shifts and rates stay in reports as "Former employee"',
    access: 'user',
    refusals: ['sole_manager'],
  },
  deleteCompany: {
    method: 'DELETE',
    path: '/company',
    summary: "Delete the company and all its records; its members' accounts stay",
    access: 'manager',
    slow: true,
  },
});

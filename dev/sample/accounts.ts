import type { Role } from '@goreto/core';

// Every person and business in the sample data is invented.

export interface SampleAccount {
  id: string;
  name: string;
  role: Role;
  businessName?: string;
}

export const BASE_ACCOUNTS: SampleAccount[] = [
  { id: 'asha', name: 'Asha Karki', role: 'traveller' },
  { id: 'bikash', name: 'Bikash Rai', role: 'traveller' },
  { id: 'applicant', name: 'Gita Majhi', role: 'traveller' },
  { id: 'admin', name: 'Sunita Joshi', role: 'admin' },
  { id: 'khumbu', name: 'Pemba Sherpa', role: 'operator', businessName: 'Khumbu Footsteps' },
];

export const OTHER_OPERATORS: SampleAccount[] = [
  { id: 'fishtail', name: 'Hari Gurung', role: 'operator', businessName: 'Fishtail Ridge Treks' },
  {
    id: 'laligurans',
    name: 'Dolma Tamang',
    role: 'operator',
    businessName: 'Laligurans Trail Company',
  },
  { id: 'farwest', name: 'Karna Budha', role: 'operator', businessName: 'Blue Sheep Journeys' },
  { id: 'purba', name: 'Numa Limbu', role: 'operator', businessName: 'Purba Himal Walks' },
  { id: 'chowk', name: 'Rajesh Shakya', role: 'operator', businessName: 'Old Chowk Hotels' },
  { id: 'lakeside', name: 'Mina Thapa', role: 'operator', businessName: 'Still Water Stays' },
  {
    id: 'gaunghar',
    name: 'Sita Chaudhary',
    role: 'operator',
    businessName: 'Gaun Aangan Homestays',
  },
  { id: 'galli', name: 'Anil Maharjan', role: 'operator', businessName: 'Galli Galli Tours' },
  { id: 'updraft', name: 'Roshan Magar', role: 'operator', businessName: 'Updraft Adventures' },
];

export const TEST_LOGINS = [
  { id: 'asha', label: 'Traveller' },
  { id: 'bikash', label: 'New traveller' },
  { id: 'khumbu', label: 'Operator' },
  { id: 'applicant', label: 'Applicant' },
  { id: 'admin', label: 'Admin' },
];

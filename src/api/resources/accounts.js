export const accountResources = [
  { name: 'facilities' },
  { name: 'users' },
  { name: 'departments' },
];

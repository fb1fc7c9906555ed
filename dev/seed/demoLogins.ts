export const DEMO_PASSWORD = 'swardline-dev';

export const DEMO_USERS = {
  manager: {
    email: 'manager@example.com',
    displayName: 'Dana Whitfield',
    role: 'manager',
    description: 'office manager',
  },
  arborist: {
    email: 'arborist@example.com',
    displayName: 'Luis Herrera',
    role: 'field',
    description: 'field worker',
  },
  waterManager: {
    email: 'water@example.com',
    displayName: 'Priya Raman',
    role: 'field',
    description: 'field worker',
  },
  nonMember: {
    email: 'new@example.com',
    displayName: 'Casey Tran',
    role: 'field',
    description: 'field worker with no projects',
  },
} as const;

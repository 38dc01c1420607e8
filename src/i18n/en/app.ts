export const app = {
  name: 'PACEGEIST',
} as const;

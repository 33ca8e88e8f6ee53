import type { Operator } from '@/domain/deployment';

export const DEV_OPERATOR: Operator = { name: 'Verein Tilia Thal', contact: 'tilia@example.org' };

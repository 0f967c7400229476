import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/services/types';

export const deviceIds: IdGenerator = { createId: () => randomUUID() };

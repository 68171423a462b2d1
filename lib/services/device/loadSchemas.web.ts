import type { Schemas } from '@/types/schemas.types';

/** The first frame checks no record, so zod is a download of its own. */
export const loadSchemas = (): Promise<Schemas> => import('@/types/schemas');

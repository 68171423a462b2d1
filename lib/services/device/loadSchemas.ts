import * as schemas from '@/types/schemas';
import type { Schemas } from '@/types/schemas.types';

export const loadSchemas = async (): Promise<Schemas> => schemas;

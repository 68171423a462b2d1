import type { ZodType } from 'zod';

export type Schemas = typeof import('@/types/schemas');

/** Names a schema without importing it. */
export type SchemaPicker<T> = (schemas: Schemas) => ZodType<T>;

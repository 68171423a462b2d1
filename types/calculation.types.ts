import { z } from 'zod';

import { countSchema, instantSchema } from '@/types/record.types';

export const decimalSchema = z.string().regex(/^\d+(\.\d{1,2})?$/);

export const calculationSchema = z.object({
    id: z.string(),
    label: z.string().optional(),
    views: countSchema,
    rpm: decimalSchema,
    revenue: decimalSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
});

export type Calculation = z.infer<typeof calculationSchema>;
export type CalculatorMode = 'revenue' | 'views' | 'rpm';
export type EstimateValues = Pick<Calculation, 'label' | 'views' | 'rpm' | 'revenue'>;

import { z } from 'zod';
import { homeTypeSchema } from '../properties';
import { columnMappingSchema } from './fields';
import { placeTextSchema } from './place';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const DATE_ORDER_LABELS: Record<DateOrder, string> = { mdy: 'Month first', dmy: 'Day first', ymd: 'Year first' };

/** What the person who imports a file says about it, where the file does not. */
export const importChoicesSchema = z.object({
  mapping: columnMappingSchema.optional(),
  /** For rows that name no place. */
  place: placeTextSchema.optional(),
  dateOrder: z.enum(DATE_ORDERS, 'Choose mdy, dmy or ymd.').optional(),
  /** For rows that name no home type. */
  homeType: homeTypeSchema.optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

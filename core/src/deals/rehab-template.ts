import { z } from 'zod';
import { homeFactsSchema } from '../properties';
import { measuredItem, rehabItemSchema, rehabSchema, type Rehab, type RehabItem } from './rehab';

export const MAX_REHAB_TEMPLATES = 50;

export const rehabTemplateSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(60, 'Use 60 characters at most.'),
  items: rehabSchema.shape.items.min(1, 'Add a line item first.'),
  contingencyPct: rehabSchema.shape.contingencyPct,
  /** The home whose quantities the items hold. */
  sizedFor: homeFactsSchema.pick({ sqft: true, baths: true }),
});
export type RehabTemplate = z.infer<typeof rehabTemplateSchema>;

/** Square feet and baths follow the new home. Other lines, and any that would pass a limit, stay as they were saved. */
export function applyTemplate(
  { items, contingencyPct, sizedFor }: RehabTemplate,
  home: RehabTemplate['sizedFor'],
): Pick<Rehab, 'items' | 'contingencyPct'> {
  function resized(item: RehabItem): RehabItem {
    const { measure } = item;
    if (measure?.unit !== 'sqft' && measure?.unit !== 'bath') return item;
    const [from, to, step] =
      measure.unit === 'sqft' ? [sizedFor.sqft, home.sqft, 1] : [sizedFor.baths, home.baths, 0.25];
    if (from === to) return item;
    const quantity = Math.round((measure.quantity * to) / from / step) * step;
    return rehabItemSchema.safeParse(measuredItem(item.label, { ...measure, quantity })).data ?? item;
  }
  return { items: items.map(resized), contingencyPct };
}

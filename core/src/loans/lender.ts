import { z } from 'zod';
import { emailSchema, phoneSchema } from '../accounts';
import { requiredText, textUpTo } from '../text';

/** What letters and decline notices print. */
export const lenderSchema = z.object({
  name: requiredText(120, "Enter the lender's legal name."),
  address: requiredText(300, 'Enter a postal address.'),
  phone: phoneSchema,
  email: emailSchema,
  licenseNumber: textUpTo(60).trim().default(''),
  regulatorName: requiredText(160, 'Enter the federal agency that oversees the lender.'),
  regulatorAddress: requiredText(300, "Enter that agency's postal address."),
});
export type Lender = z.infer<typeof lenderSchema>;

/** The agency for a lender that no banking regulator oversees. A starting value for the form. */
export const USUAL_REGULATOR = {
  regulatorName: 'Federal Trade Commission, Consumer Response Center',
  regulatorAddress: '600 Pennsylvania Avenue NW, Washington, DC 20580',
};

export const DEFAULT_RETENTION_MONTHS = 25;
/** The shortest period that 12 CFR 1002.12 sets, for business credit. */
export const MIN_RETENTION_MONTHS = 12;

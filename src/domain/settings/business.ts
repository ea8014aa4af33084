import { z } from 'zod';
import { logoSchema } from './logo';
import type { Settings } from './settings';

/** Whose name the report goes out under. What is unset is empty. */
export const businessSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  terms: z.string(),
  logo: logoSchema.nullable(),
});
export type Business = z.infer<typeof businessSchema>;

export const STANDARD_TERMS =
  'This report covers only what could be seen, heard and measured on the day of the inspection. ' +
  'Nothing was dismantled, so there may be hidden faults, and new ones can appear at any time. ' +
  'Repair estimates are a guide, not a quote. ' +
  'The report is the inspector’s opinion, and is no warranty or guarantee of the vehicle.';

export function termsOf({ businessTerms }: Settings): string {
  return businessTerms ?? STANDARD_TERMS;
}

export function businessOf(settings: Settings): Business {
  return {
    name: settings.businessName.trim(),
    phone: settings.businessPhone.trim(),
    email: settings.businessEmail.trim(),
    terms: termsOf(settings).trim(),
    logo: settings.businessLogo,
  };
}

/** Whether the inspector has set any part of it. */
export function hasBusiness(settings: Settings): boolean {
  const { terms, ...rest } = businessOf(settings);
  return terms !== STANDARD_TERMS || Object.values(rest).some(Boolean);
}

export function isDoubtfulEmail(email: string): boolean {
  return email !== '' && !/^[^\s@]+@[^\s@,]+\.[^\s@.,]+$/.test(email);
}

import * as z from 'zod';
import { compactCode } from '../text.ts';

/** Mobile networks in most countries connect it to their own emergency number. */
export const DEFAULT_EMERGENCY_NUMBER = '112';

/** Regions where people know another number: the general one, or the police where there is none. */
export const emergencyRegions: Readonly<Record<string, readonly string[]>> = {
  '911': ['US', 'CA', 'MX', 'AR', 'CR', 'DO', 'EC', 'JO', 'PA', 'PH', 'PR', 'PY', 'SA', 'SV', 'UY', 'VE'],
  '999': ['GB', 'AE', 'BD', 'BH', 'HK', 'KE', 'MO', 'MY', 'QA', 'SG'],
  '000': ['AU'],
  '111': ['NZ'],
  '110': ['CN', 'JP', 'TW'],
  '100': ['IL'],
  '105': ['PE'],
  '113': ['VN'],
  '122': ['EG'],
  '123': ['CO'],
  '133': ['CL'],
  '190': ['BR'],
  '191': ['TH'],
  '15': ['PK'],
};

/** A first guess: the region of a device's settings need not be where its owner is. */
export function emergencyNumberOf(region: string | null | undefined): string {
  const code = region?.toUpperCase() ?? '';
  const [number] = Object.entries(emergencyRegions).find(([, regions]) => regions.includes(code)) ?? [];
  return number ?? DEFAULT_EMERGENCY_NUMBER;
}

/** A phone number as it was typed or pasted, reduced to what is dialled. */
export const typedPhoneNumber = z
  .string()
  .overwrite((typed) =>
    compactCode(typed)
      // The 0 in "+44 (0)20 …" is dialled only without the country's code.
      .replace(/^(\+\d+)\(0\)/, '$1')
      .replace(/[()./]/g, ''),
  )
  .refine((number) => /^\+?\d{2,17}$/.test(number), 'Enter a phone number in digits, with + before a country code.');

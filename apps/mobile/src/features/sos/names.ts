import { t } from '@/locale';

/** "Maya", "Maya and Sam", "Maya and 3 others". */
export function listNames([first = '', ...others]: readonly string[]): string {
  const [second] = others;
  if (second === undefined) return first;
  if (others.length === 1) return t('{{first}} and {{second}}', { first, second });
  return t('{{first}} and {{count}} others', { first, count: others.length });
}

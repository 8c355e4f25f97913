export const SCHEME = 'urgentnudge';

/** The address by which the system opens one of the app's routes. */
export function linkTo(href: string): string {
  return `${SCHEME}:/${href}`;
}

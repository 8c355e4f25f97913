/** Only a browser has a title to set. */
export function PageTitle(): null {
  return null;
}

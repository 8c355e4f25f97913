/** A phone's system does all this by itself. */
export function BrowserPage(): null {
  return null;
}

/** Chrome and its relatives, Firefox, Safari, Edge. */
const KNOWN_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

/** The origin that the host means by an entry of their list. */
export function parsePushHost(typed: string): string | undefined {
  const url = URL.parse(typed.includes('://') ? typed : `https://${typed}`);
  const isOrigin = url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/` && !url.host.includes('*');
  return isOrigin ? url.origin : undefined;
}

/** An endpoint comes from a user, and the server must not be made to call just any address. */
export function isAllowedEndpoint(endpoint: string, addedOrigins: readonly string[] | null): boolean {
  const url = URL.parse(endpoint);
  if (!url || url.username || url.password || !/^https?:$/.test(url.protocol)) return false;
  return (url.protocol === 'https:' && KNOWN_HOSTS.test(url.host)) || (addedOrigins?.includes(url.origin) ?? false);
}

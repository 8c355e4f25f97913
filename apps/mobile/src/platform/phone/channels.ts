/** Android's notification channels, which the native module creates. */
export const channels = { ring: 'ring', notices: 'notices' } as const;

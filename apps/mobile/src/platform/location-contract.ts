export type LocationAccess = 'granted' | 'approximate' | 'unasked' | 'denied' | 'unsupported';

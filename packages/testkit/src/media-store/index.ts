export { mediaStoreContract } from './contract.ts';
export { type SeaweedFs, startSeaweedFs } from './seaweedfs.ts';

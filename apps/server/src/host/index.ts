export { type Account, changeSuspension, listAccounts, listReports, type Report, readCounts } from './admin.ts';
export { backUp } from './backup.ts';
export { inspectBackup } from './backup-format.ts';
export type { HostOptions } from './connection.ts';
export { examine } from './doctor.ts';
export { type RestoreResult, restoreBackup } from './restore.ts';

export { CrashReportsRow } from './CrashReportsRow';
export { startCrashReports } from './reporter';

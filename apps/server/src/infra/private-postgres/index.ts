export { type CondaRequest, installFromConda, searchPath } from './conda.ts';
export { PrivatePostgresError } from './errors.ts';
export {
  openPrivatePostgres,
  type PrivatePostgres,
  type PrivatePostgresOptions,
  startPrivatePostgres,
} from './private-postgres.ts';

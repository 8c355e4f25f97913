import type { Migration } from '../infra/db/migrate.ts';

export const retention: Migration = {
  name: '005-retention',
  sql: `
-- One row: where the daily walk through the tables stands, so that nodes share it and a restart resumes it.
create table retention_walk (sweep int not null, page bigint not null, due_at timestamptz);
insert into retention_walk values (0, 0, null);
`,
};

import type { Migration } from '../infra/db/migrate.ts';

export const erasures: Migration = {
  name: '006-erasures',
  sql: `
-- Deleted accounts whose nudges and events have still to go. A row outlives its call only if that is cut short.
create table erasures (user_id uuid primary key, other_ids uuid[] not null, subject_ids uuid[] not null);
`,
};

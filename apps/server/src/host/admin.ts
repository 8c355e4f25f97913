import { DAY, PagerError, parseInput, typedEmail, typedPagerId } from '@nudge/protocol';
import { setSuspended } from '../features/account/index.ts';
import { systemClock } from '../infra/clock.ts';
import type { Queryable } from '../infra/db/database.ts';
import { wakeNodes } from '../infra/realtime/bus.ts';
import { assertInUse, type HostOptions, withConnection } from './connection.ts';

export interface Account {
  pagerId: string;
  displayName: string;
  email: string | null;
  suspended: boolean;
  createdAt: string;
}

export interface Report {
  createdAt: string;
  reason: string;
  note: string;
  /** Without a name once the account is deleted. */
  about: { pagerId: string; displayName: string | null; suspended: boolean };
  by: { pagerId: string; displayName: string } | null;
}

export interface Counts {
  accounts: number;
  suspended: number;
  devices: number;
  connectedDevices: number;
  nudgesLastDay: number;
  activeSos: number;
  checkInTimers: number;
  reports: number;
  mediaBytes: number;
  databaseBytes: number;
}

const ACCOUNTS = `select pager_id as "pagerId", display_name as "displayName", email, suspended, created_at as "createdAt"
  from users join user_states on user_id = id`;

function administer<Result>(options: HostOptions, work: (db: Queryable) => Promise<Result>): Promise<Result> {
  return withConnection(options, (db) => assertInUse(db).then(() => work(db)));
}

/** The newest `most`, oldest first. */
export const listReports = (options: HostOptions, most: number): Promise<Report[]> =>
  administer(options, async (db) => {
    const newest = await db.query<Report>(
      `select r.created_at as "createdAt", reason, note,
         json_build_object('pagerId', reported_pager_id, 'displayName', about.display_name,
           'suspended', coalesce(suspended, false)) as about,
         (select json_build_object('pagerId', pager_id, 'displayName', display_name) from users where id = reporter_id) as by
       from reports r left join users about on about.pager_id = reported_pager_id left join user_states on user_id = about.id
       order by r.created_at desc limit $1`,
      [most],
    );
    return newest.reverse();
  });

/** The newest `most`, oldest first. */
export const listAccounts = (options: HostOptions, most: number, onlySuspended: boolean): Promise<Account[]> =>
  administer(options, async (db) => {
    const statement = `${ACCOUNTS} where suspended or not $2 order by created_at desc limit $1`;
    return (await db.query<Account>(statement, [most, onlySuspended])).reverse();
  });

/** `who` is a pager ID or an email address, as typed. Running nodes close the account's sockets at once. */
export async function changeSuspension(options: HostOptions, who: string, suspended: boolean): Promise<Account> {
  const key = who.includes('@') ? parseInput(typedEmail, who) : parseInput(typedPagerId, who);
  return administer(options, async (db) => {
    const [account] = await db.query<Account>(`${ACCOUNTS} where pager_id = $1 or email = $1`, [key]);
    if (!account) throw new PagerError('not_found', { message: `There is no account for ${key}.` });
    await setSuspended({ db, hub: { recheck() {} } }, account.pagerId, suspended);
    await wakeNodes(db);
    return { ...account, suspended };
  });
}

export const readCounts = (options: HostOptions): Promise<Counts> =>
  administer(options, async (db) => {
    const [counts] = await db.query<Counts>(
      `select (select count(*) from users) as accounts,
         (select count(*) from user_states where suspended) as suspended,
         (select count(*) from devices where revoked_at is null) as devices,
         (select count(*) from connected_devices) as "connectedDevices",
         (select count(*) from nudges where created_at > $1) as "nudgesLastDay",
         (select count(*) from sos_events where state = 'active') as "activeSos",
         (select count(*) from check_ins) as "checkInTimers",
         (select count(*) from reports) as reports,
         (select coalesce(sum(bytes), 0) from media where uploaded_at is not null) as "mediaBytes",
         pg_database_size(current_database()) as "databaseBytes"`,
      [new Date(systemClock.now() - DAY)],
    );
    return counts as Counts;
  });

import type { Connection, SyncEvent } from '@nudge/protocol';
import type { Feature } from '../../feature.ts';
import { transact } from '../../infra/db/transaction.ts';
import { blockUser, removeContact, unblockUser, updateContact } from './contacts.ts';
import { cancelRequest, respondRequest, sendRequest } from './requests.ts';
import { readConnections } from './views.ts';

export { blockContact, removeContact } from './contacts.ts';
export { withdrawRequest } from './requests.ts';
export { acquaintanceIds, announceToContacts, contactIds, leaveOutOfSos, watcherIds, withContacts } from './store.ts';
export { deviceKeysOf, readRingLevel } from './views.ts';

const changed = (connection: Connection): SyncEvent => ({ type: 'connection.changed', connection });

export const circle: Feature = {
  calls: {
    send_request: sendRequest,
    respond_request: respondRequest,
    cancel_request: cancelRequest,
    async remove_contact({ context, caller, input }): Promise<Record<string, never>> {
      await transact(context, { caller, lock: [input.userId] }, (tx) => removeContact(tx, caller.userId, input.userId));
      return {};
    },
    block_user: blockUser,
    unblock_user: unblockUser,
    update_contact: updateContact,
  },
  events: {
    'connection.changed': async ({ db, viewer }, otherIds) =>
      new Map((await readConnections(db, viewer.userId, otherIds)).map((other) => [other.userId, changed(other)])),
  },
  snapshot: async ({ db, viewer }) => (await readConnections(db, viewer.userId)).map(changed),
};

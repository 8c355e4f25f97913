import type { WaitingGroup } from '@nudge/client';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner, Confirm } from '@/design';
import { type AsyncAction, useEngine, useEngineState } from '@/engine';
import { formatDayAndClock, t } from '@/locale';
import { hasDraft } from '@/platform/drafts';
import { toastFailure } from './feedback';

interface Props {
  title: string;
  confirmLabel: string;
  action: AsyncAction<[]>;
  onClose: () => void;
}

function useUnsentWarnings(): string[] {
  const engine = useEngine();
  const contacts = useEngineState((state) => state.contacts);
  const outboxCount = useEngineState((state) => state.outboxCount);
  const [groups, setGroups] = useState<WaitingGroup[]>([]);
  useEffect(() => {
    if (outboxCount > 0) engine.nudges.waiting({ limitPerPerson: outboxCount }).then(setGroups, toastFailure);
  }, [engine, outboxCount]);
  if (outboxCount === 0) return [];

  const unsent = groups.flatMap(({ contactId, nudges }) => {
    const count = nudges.filter(({ state }) => state === 'queued').length;
    const name = contacts.find(({ userId }) => userId === contactId)?.displayName;
    if (count === 0 || !name) return [];
    return t('{{count}} nudges to {{name}} have not been sent, and will be lost.', {
      count,
      name,
      one: '{{count}} nudge to {{name}} has not been sent, and will be lost.',
    });
  });
  return unsent.length > 0 ? unsent : [t('Your latest changes have not reached the server, and will be lost.')];
}

function useDraftWarnings(): string[] {
  return useEngineState((state) => state.contacts)
    .filter(({ userId }) => hasDraft(userId))
    .map(({ displayName: name }) => t('The nudge that you began for {{name}} will be lost.', { name }));
}

/** Says all that leaving this account on this device would lose or leave running. Mount it to ask. */
export function SignOutConfirm({ action, ...dialog }: Props): ReactElement {
  const engine = useEngine();
  const sosPhase = useEngineState((state) => state.ownSos?.phase);
  const checkIn = useEngineState((state) => state.checkIn);
  const unsent = [...useUnsentWarnings(), ...useDraftWarnings()];
  const sosWarnings = {
    starting: t('Your SOS has not gone out yet. If you sign out, nobody will be alerted.'),
    active: t('Your SOS stays active, and this device stops sharing your location. If you are safe, say so first.'),
    resolving: t('Your contacts have not been told that you are safe. If you sign out now, your SOS stays active.'),
  };
  return (
    <Confirm
      {...dialog}
      visible
      variant="danger"
      message={t(
        'Nobody can page you on this device afterwards. Its keys and nudges are erased, and signing in again does not bring the nudges back.',
      )}
      onConfirm={action.run}
      busy={action.busy}
    >
      {sosPhase && <Banner tone="sos" message={sosWarnings[sosPhase]} />}
      {checkIn && (
        <Banner
          tone="warning"
          icon="timer"
          message={t('Your check-in timer keeps running, and alerts your people if you miss it. Due: {{time}}', {
            time: formatDayAndClock(checkIn.dueAt, engine.now()),
          })}
        />
      )}
      {unsent.length > 0 && <Banner tone="warning" icon="queued" message={unsent.join('\n')} />}
      {action.error !== undefined && <Banner tone="error" message={action.error} />}
    </Confirm>
  );
}

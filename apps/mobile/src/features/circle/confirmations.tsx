import type { Person } from '@nudge/client';
import type { ReactElement, ReactNode } from 'react';
import { Banner, Confirm, toast } from '@/design';
import { useAction, useContact, useEngine } from '@/engine';
import { t } from '@/locale';

/** A sheet about one person, shown for as long as it is mounted. */
export interface PersonSheetProps {
  person: Person;
  onClose: () => void;
}

interface PartingProps extends PersonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  done: string;
  work: () => Promise<void>;
  children?: ReactNode;
}

function Parting({ person, done, work, children, ...dialog }: PartingProps): ReactElement {
  const contact = useContact(person.userId);
  const part = useAction(async () => {
    await work();
    toast(done);
    dialog.onClose();
  });
  return (
    <Confirm {...dialog} visible variant="danger" onConfirm={part.run} busy={part.busy}>
      {children}
      {contact?.isEmergency && (
        <Banner
          tone="warning"
          message={t('{{name}} is one of your emergency contacts.', { name: person.displayName })}
        />
      )}
      {part.error !== undefined && <Banner tone="error" message={part.error} />}
    </Confirm>
  );
}

export function RemoveConfirm(props: PersonSheetProps): ReactElement {
  const { circle } = useEngine();
  const { userId, displayName: name } = props.person;
  return (
    <Parting
      {...props}
      title={t('Remove {{name}}?', { name })}
      message={t('You can no longer page each other, not even in an SOS. Either of you can send a new request.')}
      confirmLabel={t('Remove')}
      done={t('{{name}} was removed', { name })}
      work={() => circle.remove(userId)}
    />
  );
}

export function BlockConfirm(props: PersonSheetProps & Pick<PartingProps, 'children' | 'cancelLabel'>): ReactElement {
  const { circle } = useEngine();
  const { userId, displayName: name } = props.person;
  return (
    <Parting
      {...props}
      title={t('Block {{name}}?', { name })}
      message={t(
        'You can’t page each other, and their requests never reach you. They are not told that you blocked them. You can unblock them in Settings.',
      )}
      confirmLabel={t('Block')}
      done={t('{{name}} is blocked', { name })}
      work={() => circle.block(userId)}
    />
  );
}

import { countCharacters } from '@nudge/protocol';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { useContactNumber } from './contact-number';
import { dial } from './dial';
import { NumberSheet } from './NumberSheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'> {
  contactId: string;
  iconOnly?: boolean;
}

/** A longer name would wrap the button, often in a footer that has no room. */
const LONGEST_NAME_SHOWN = 14;

/** Dials a contact, asking for their number the first time. */
export function CallContactButton({
  contactId,
  iconOnly,
  variant = 'secondary',
  size,
  style,
}: Props): ReactElement | null {
  // The sender of an SOS that ended through a removal is no longer a contact.
  const name = useEngineState(
    ({ contacts, incomingSos }) =>
      [...contacts, ...incomingSos.map((sos) => sos.from)].find((person) => person.userId === contactId)?.displayName,
  );
  const [number, setNumber] = useContactNumber(contactId);
  const [asking, setAsking] = useState(false);
  if (name === undefined) return null;

  const label = t('Call {{name}}', { name });
  const button = { label, variant, style, onPress: (): void => (number ? dial(number) : setAsking(true)) };
  return (
    <>
      {iconOnly ? (
        <IconButton {...button} icon="call" />
      ) : (
        <Button
          {...button}
          label={countCharacters(name) > LONGEST_NAME_SHOWN ? t('Call') : label}
          spokenLabel={label}
          icon="call"
          size={size}
        />
      )}
      {asking && (
        <NumberSheet
          personal
          title={label}
          hint={t('Enter it once. It stays on this device.')}
          saveLabel={t('Save and call')}
          number=""
          onSave={(typed) => {
            setNumber(typed);
            dial(typed);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

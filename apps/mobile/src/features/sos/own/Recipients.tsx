import type { OwnSos, SosRecipientView } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Section, size, space, Text, toastError, useLargeText } from '@/design';
import { PersonAvatar, useAction, useContact, useEngine, useEngineState, useNow } from '@/engine';
import { formatTimer, t } from '@/locale';
import { CallContactButton } from '../calling/CallContactButton';
import { recipientStatus } from './status';

function RecipientRow({ recipient }: { recipient: SosRecipientView }): ReactElement | null {
  const contact = useContact(recipient.contactId);
  const large = useLargeText();
  if (!contact) return null;
  const { words, icon, color, worthCalling } = recipientStatus(recipient);
  return (
    <View style={styles.row} testID="sos-recipient">
      {!large && <PersonAvatar person={contact} emergency={recipient.tier === 'emergency'} />}
      <View style={styles.words}>
        <Text userText strong align="start">
          {contact.displayName}
        </Text>
        <View style={styles.status}>
          <Icon name={icon} size={18} color={color} />
          <Text variant="label" color={color} strong={worthCalling} style={styles.words}>
            {words}
          </Text>
        </View>
      </View>
      {worthCalling && <CallContactButton contactId={contact.userId} iconOnly />}
    </View>
  );
}

const rowOf = (recipient: SosRecipientView): ReactElement => (
  <RecipientRow key={recipient.contactId} recipient={recipient} />
);

const standing = (one: SosRecipientView): number =>
  (one.respondedAt === null ? 0 : 2) + Number(one.tier === 'emergency');

function Waiting({ sos, waiting }: { sos: OwnSos; waiting: SosRecipientView[] }): ReactElement {
  const engine = useEngine();
  const now = useNow(SECOND / 2);
  const alertEveryone = useAction(() => engine.sos.alertEveryone(), toastError);
  const title =
    sos.nextAlertAt === null
      ? t('Not alerted')
      : t('Alerted next, in {{time}}', { time: formatTimer(sos.nextAlertAt - now) });
  return (
    <Section plain title={title}>
      <Button
        label={t('Alert everyone')}
        icon="bell-ring"
        variant={sos.nextAlertAt === null ? 'secondary' : 'primary'}
        onPress={() => void alertEveryone.run()}
      />
      <Section>{waiting.map(rowOf)}</Section>
    </Section>
  );
}

export function Recipients({ sos }: { sos: OwnSos }): ReactElement {
  // In the order of the faces on Home.
  const recipients = useEngineState((state) => state.contacts).flatMap(
    ({ userId }) => sos.recipients.find(({ contactId }) => contactId === userId) ?? [],
  );
  const alerted = recipients.filter((one) => one.alertedAt !== null).sort((a, b) => standing(b) - standing(a));
  const waiting = recipients.filter((one) => one.alertedAt === null);
  return (
    <>
      {alerted.length > 0 && <Section title={t('Alerted')}>{alerted.map(rowOf)}</Section>}
      {waiting.length > 0 && <Waiting sos={sos} waiting={waiting} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.hero,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

import type { Contact } from '@nudge/client';
import { formatPagerId } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Section, Sheet, SwitchRow, space, Text, useLargeText } from '@/design';
import { PersonAvatar, useContact } from '@/engine';
import { ContactNumberRow } from '@/features/sos';
import { t } from '@/locale';
import { BlockConfirm, RemoveConfirm } from './confirmations';
import { ReportSheet } from './ReportSheet';
import { RingLevelTag } from './RingLevelTag';
import { SafetyNumberSheet } from './SafetyNumberSheet';
import { useEntryChange } from './useEntryChange';

interface Props {
  contactId: string;
  visible: boolean;
  onClose: () => void;
}

const sheets = { safety: SafetyNumberSheet, remove: RemoveConfirm, block: BlockConfirm, report: ReportSheet };

export function ContactMenu({ contactId, visible, onClose }: Props): ReactElement | null {
  const contact = useContact(contactId);
  return contact && visible ? <OpenMenu contact={contact} onClose={onClose} /> : null;
}

function OpenMenu({ contact, onClose }: { contact: Contact; onClose: () => void }): ReactElement {
  const change = useEntryChange();
  const large = useLargeText();
  const [sheet, setSheet] = useState<keyof typeof sheets>();
  const { userId } = contact;
  if (sheet) {
    const Chosen = sheets[sheet];
    return <Chosen person={contact} onClose={onClose} />;
  }
  return (
    <Sheet visible title={contact.displayName} onClose={onClose}>
      <View style={styles.person}>
        {!large && <PersonAvatar person={contact} size={56} />}
        <View style={styles.facts}>
          <Text variant="label" color="inkMuted">
            {t('Pager ID {{id}}', { id: formatPagerId(contact.pagerId) })}
          </Text>
          <RingLevelTag contact={contact} />
        </View>
      </View>
      <Section>
        <SwitchRow
          icon="star"
          label={t('Favourite')}
          value={contact.isFavourite}
          onChange={(isFavourite) => change(userId, { isFavourite })}
        />
        <SwitchRow
          icon="shield"
          label={t('Emergency contact')}
          description={t('Alerted first in your SOS')}
          value={contact.isEmergency}
          onChange={(isEmergency) => change(userId, { isEmergency })}
        />
        <SwitchRow
          icon="bell"
          label={t('May ring me')}
          description={contact.mayRing ? t('Their urgent nudges ring') : t('Notes only. Their SOS still rings')}
          value={contact.mayRing}
          onChange={(mayRing) => change(userId, { mayRing })}
        />
        <SwitchRow
          icon="hidden"
          label={t('Leave out of my SOS')}
          description={t('They never see this choice')}
          value={!contact.inSos}
          onChange={(leftOut) => change(userId, { inSos: !leftOut })}
        />
      </Section>
      <Section>
        <ContactNumberRow person={contact} />
        <ListRow icon="key" label={t('Safety number')} onPress={() => setSheet('safety')} />
        <ListRow icon="person-remove" label={t('Remove from circle')} onPress={() => setSheet('remove')} />
        <ListRow icon="block" label={t('Block')} onPress={() => setSheet('block')} />
        <ListRow icon="flag" label={t('Report')} onPress={() => setSheet('report')} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, gap: space.xs },
});

import type { Contact } from '@nudge/client';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, Text, Touchable, useTheme } from '@/design';
import { PersonAvatar } from '@/engine';
import { t } from '@/locale';

interface Props {
  contact: Contact;
  columns: number;
  faceSize: number;
  /** Their thread is open beside the circle. */
  selected: boolean;
  onOpen: (contactId: string) => void;
  onMenu: (contactId: string) => void;
}

export const ContactTile = memo(function ContactTile({
  contact,
  columns,
  faceSize,
  selected,
  onOpen,
  onMenu,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { userId, displayName, missedCount, isFavourite, isEmergency } = contact;
  const missed = missedCount > 0 && t('{{count}} missed', { count: missedCount });
  const spoken = [displayName, missed, isFavourite && t('favourite'), isEmergency && t('emergency contact')];
  return (
    <Touchable
      testID="contact-tile"
      label={spoken.filter(Boolean).join(', ')}
      {...(selected && { 'aria-current': 'page' })}
      onPress={() => onOpen(userId)}
      onLongPress={() => onMenu(userId)}
      style={[styles.tile, { width: `${100 / columns}%` }, selected && { backgroundColor: colors.accentSoft }]}
    >
      <PersonAvatar
        person={contact}
        size={faceSize}
        missed={missedCount > 0}
        favourite={isFavourite}
        emergency={isEmergency}
      />
      <Text userText variant="action" align="center" numberOfLines={2} wholeWords style={styles.name}>
        {displayName}
      </Text>
      {missed && (
        <Text variant="caption" strong color="accent" align="center">
          {missed}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md, borderRadius: radius.sheet },
  name: { marginTop: space.sm },
});

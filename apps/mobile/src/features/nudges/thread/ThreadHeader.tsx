import type { Contact } from '@nudge/client';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, BackButton, IconButton, space, Text, useFontScale, useTheme, useWide } from '@/design';
import { PersonAvatar } from '@/engine';
import { ContactMenu, RingLevelTag } from '@/features/circle';
import { t } from '@/locale';

const AVATAR = 44;
const TAG_FITS_FROM = 340;

export function ThreadHeader({ contact, name }: { contact: Contact | null; name: string }): ReactElement {
  const { colors } = useTheme();
  const wide = useWide();
  const [menuOpen, setMenuOpen] = useState(false);
  // Where the tag would wrap, the composer alone says whether it will ring.
  const roomy = useWindowDimensions().width / useFontScale() >= TAG_FITS_FROM;
  return (
    <View style={[styles.header, wide && styles.besideCircle, { borderColor: colors.divider }]}>
      {!wide && <BackButton />}
      {contact ? <PersonAvatar person={contact} size={AVATAR} /> : <Avatar name="" size={AVATAR} />}
      <View style={styles.titles}>
        <Text variant="heading" heading={1} userText align="start" numberOfLines={1}>
          {name}
        </Text>
        {contact && roomy && <RingLevelTag contact={contact} />}
      </View>
      {contact && (
        <>
          <IconButton icon="more" label={t('Options for {{name}}', { name })} onPress={() => setMenuOpen(true)} />
          <ContactMenu contactId={contact.userId} visible={menuOpen} onClose={() => setMenuOpen(false)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderBottomWidth: 1,
  },
  besideCircle: { paddingStart: space.gutter, paddingEnd: space.md },
  titles: { flex: 1, marginStart: space.md },
});

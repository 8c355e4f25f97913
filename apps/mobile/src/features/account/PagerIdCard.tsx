import { formatPagerId, pagerLink } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, type IconName, space, Text, toast } from '@/design';
import { useEngineState, useMe } from '@/engine';
import { t } from '@/locale';
import { canShare, shareText } from '@/platform/share';
import { copyAndTell } from './feedback';
import { QrCode } from './QrCode';

interface OwnId {
  pagerId: string;
  link: string;
  copy: () => void;
  share: { label: string; icon: IconName; onPress: () => void };
}

function useOwnId(): OwnId {
  const { pagerId } = useMe();
  const link = pagerLink(useEngineState((state) => state.serverUrl) ?? '', pagerId);

  async function share(): Promise<void> {
    const shared = await shareText(`${t('Add me on Urgent Nudge:')} ${link}`);
    if (!shared) toast(t('Sharing did not work. Copy your ID instead.'), 'error');
  }

  return {
    pagerId,
    link,
    copy: () => copyAndTell(pagerId, t('Pager ID copied')),
    share: canShare
      ? { label: t('Share'), icon: 'share', onPress: share }
      : { label: t('Copy link'), icon: 'link', onPress: () => copyAndTell(link, t('Link copied')) },
  };
}

function PagerId({ id, variant }: { id: string; variant: 'title' | 'heading' }): ReactElement {
  return (
    <Text
      selectable
      userText
      variant={variant}
      align={variant === 'title' ? 'center' : 'start'}
      testID="pager-id"
      style={styles.id}
    >
      {formatPagerId(id)}
    </Text>
  );
}

export function PagerIdCard(): ReactElement {
  const { pagerId, link, copy, share } = useOwnId();
  return (
    <Card tint="accentSoft" style={styles.card}>
      <View>
        <Text variant="label" strong color="inkMuted" align="center" heading={2}>
          {t('Your pager ID')}
        </Text>
        <PagerId id={pagerId} variant="title" />
      </View>
      <QrCode value={link} label={t('QR code of your pager ID, {{id}}', { id: [...pagerId].join(' ') })} />
      <View style={styles.buttons}>
        <Button label={t('Copy ID')} icon="copy" onPress={copy} variant="surface" size="small" style={styles.grow} />
        <Button {...share} variant="surface" size="small" style={styles.grow} />
      </View>
    </Card>
  );
}

export function PagerIdStrip(): ReactElement {
  const { pagerId, copy, share } = useOwnId();
  return (
    <Card style={styles.strip}>
      <View style={styles.grow}>
        <Text variant="label" color="inkMuted">
          {t('Your pager ID')}
        </Text>
        <PagerId id={pagerId} variant="heading" />
      </View>
      <View style={styles.buttons}>
        <IconButton label={t('Copy ID')} icon="copy" onPress={copy} variant="secondary" />
        <IconButton {...share} variant="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  id: { letterSpacing: 2, writingDirection: 'ltr' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});

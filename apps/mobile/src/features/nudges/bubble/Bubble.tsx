import type { NudgeView } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, Icon, radius, Sticker, space, Tag, Text, useTheme } from '@/design';
import { NudgePhoto, NudgeVoice } from '@/features/media';
import { t } from '@/locale';

function lookOf({ state, content, urgent, direction }: NudgeView): { ground: ColorRole; pen: ColorRole } {
  if (state === 'cancelled' || content.kind === 'unreadable') return { ground: 'divider', pen: 'inkMuted' };
  // Full amber is for what still asks for attention.
  if (urgent)
    return state === 'acknowledged' ? { ground: 'urgentSoft', pen: 'ink' } : { ground: 'urgent', pen: 'onUrgent' };
  return direction === 'sent' ? { ground: 'accent', pen: 'onAccent' } : { ground: 'surface', pen: 'ink' };
}

function unreadableWords(reason: 'other_device' | 'newer'): string {
  return reason === 'newer'
    ? t('Update Urgent Nudge to read this.')
    : t('This was sent before this device signed in, so it cannot be read here.');
}

export function Bubble({ nudge, name }: { nudge: NudgeView; name: string }): ReactElement {
  const { colors, shadow } = useTheme();
  const { content, urgent } = nudge;
  const sent = nudge.direction === 'sent';
  const { ground, pen } = lookOf(nudge);

  if (content.kind === 'sticker' && !content.text) {
    return (
      <View style={styles.sticker}>
        {urgent && <Tag label={t('Urgent')} icon="bell-ring" tone="urgent" />}
        <Sticker id={content.stickerId} size={nudge.state === 'cancelled' ? 96 : 136} />
      </View>
    );
  }

  const framed = content.kind === 'photo';
  return (
    <View
      style={[
        styles.bubble,
        sent ? styles.sent : styles.received,
        framed && styles.framed,
        { backgroundColor: colors[ground] },
        ground === 'surface' && { boxShadow: shadow },
      ]}
    >
      {urgent && (
        <View style={[styles.urgent, framed && styles.inFrame]}>
          <Icon name="bell-ring" filled size={15} color={pen} />
          <Text variant="caption" strong color={pen}>
            {t('Urgent')}
          </Text>
        </View>
      )}
      {content.kind === 'sticker' && <Sticker id={content.stickerId} size={136} />}
      {content.kind === 'photo' && (
        <NudgePhoto
          nudgeId={nudge.id}
          width={content.width}
          height={content.height}
          label={sent ? t('Photo from you') : t('Photo from {{name}}', { name })}
        />
      )}
      {content.kind === 'voice' && <NudgeVoice nudgeId={nudge.id} durationMs={content.durationMs} pen={pen} />}
      {content.kind === 'unreadable' && (
        <Text variant="label" color={pen}>
          {unreadableWords(content.reason)}
        </Text>
      )}
      {content.text !== '' && (
        <Text userText selectable color={pen} style={framed && [styles.inFrame, styles.caption]}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    // Stacked marks in someone's text must not spill over its neighbours.
    overflow: 'hidden',
  },
  sent: { borderBottomEndRadius: 6 },
  received: { borderBottomStartRadius: 6 },
  framed: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderBottomEndRadius: radius.card,
    borderBottomStartRadius: radius.card,
  },
  inFrame: { paddingHorizontal: space.md, paddingVertical: space.xs },
  caption: { maxWidth: 260 },
  urgent: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sticker: { gap: space.xs },
});

import type { NudgeView, WaitingGroup } from '@nudge/client';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Section, space, stickerLabel, Tag, Text } from '@/design';
import { PersonAvatar, useContact } from '@/engine';
import { QuickAnswers } from '@/features/ringing';
import { formatAge, t } from '@/locale';
import { previewOf } from '@/platform/notice-text';
import { AcknowledgeButton, CancelButton, canAcknowledge, canCancel } from '../bubble/actions';
import { StatusLine } from '../bubble/StatusLine';
import { Trouble } from '../bubble/Trouble';

interface Props {
  group: WaitingGroup;
  now: number;
  /** Acknowledged a moment ago, and still shown for its quick answers. */
  answering: NudgeView | undefined;
  onAcknowledged: (nudge: NudgeView) => void;
  onAnswered: () => void;
}

function summaryOf({ content }: NudgeView): string {
  if (content.kind === 'unreadable') return t('This cannot be read on this device.');
  if (content.kind === 'sticker' && !content.text)
    return t('Sticker: {{name}}', { name: stickerLabel(content.stickerId) });
  if (content.kind === 'text' || !content.text) return previewOf(content);
  return t('{{kind}}: {{text}}', { kind: previewOf({ ...content, text: '' }), text: content.text });
}

function Entry({
  nudge,
  name,
  now,
  children,
}: {
  nudge: NudgeView;
  name: string;
  now: number;
  children: ReactNode;
}): ReactElement {
  const age = formatAge(nudge.createdAt, now);
  const sent = nudge.direction === 'sent';
  return (
    <View testID="waiting-nudge" style={styles.entry}>
      {nudge.urgent && <Tag label={t('Urgent')} icon="bell-ring" tone="urgent" />}
      <Text userText={nudge.content.kind === 'text'} numberOfLines={sent ? 2 : undefined} style={styles.words}>
        {summaryOf(nudge)}
      </Text>
      <View style={styles.line}>
        <Text variant="caption" color="inkMuted">
          {sent ? t('From you, {{age}}', { age }) : t('From {{name}}, {{age}}', { name, age })}
        </Text>
        <StatusLine nudge={nudge} name={name} />
        {canCancel(nudge) && <CancelButton nudge={nudge} />}
      </View>
      {children}
    </View>
  );
}

export function WaitingCard({ group, now, answering, onAcknowledged, onAnswered }: Props): ReactElement | null {
  const contact = useContact(group.contactId);
  if (!contact) return null;
  const name = contact.displayName;
  const openThread = (): void => router.navigate(`/thread/${contact.userId}`);
  const earlier = group.openCount - group.nudges.length;
  const others = group.nudges.filter(({ id }) => id !== answering?.id);
  const nudges = answering ? [...others, answering].sort((a, b) => a.createdAt - b.createdAt) : others;
  return (
    <View role="group" aria-label={name}>
      <Section>
        <ListRow
          userText
          label={name}
          description={
            group.openCount === 0
              ? t('Nothing open')
              : t('{{count}} open nudges', { count: group.openCount, one: '{{count}} open nudge' })
          }
          leading={<PersonAvatar person={contact} missed={contact.missedCount > 0} />}
          onPress={openThread}
        />
        {earlier > 0 && (
          <ListRow label={t('{{count}} earlier in the thread', { count: earlier })} onPress={openThread} />
        )}
        {nudges.map((nudge) => (
          <Entry key={nudge.id} nudge={nudge} name={name} now={now}>
            {nudge.direction === 'sent' && <Trouble nudge={nudge} name={name} connected />}
            {canAcknowledge(nudge) && <AcknowledgeButton nudge={nudge} onDone={() => onAcknowledged(nudge)} />}
            {nudge === answering && <QuickAnswers contactId={contact.userId} nudgeId={nudge.id} onSent={onAnswered} />}
          </Entry>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start', gap: space.sm, padding: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, maxWidth: '100%' },
  words: { overflow: 'hidden', marginBottom: -space.xs },
});

import type { NudgeView } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, radius, space, Text, toastError, useAnnouncement, useTheme } from '@/design';
import { errorMessage, useAction, useEngine, useNow } from '@/engine';
import { CallContactButton } from '@/features/sos';
import { formatSpan, t } from '@/locale';

interface Props {
  nudge: NudgeView;
  name: string;
  /** They are still in the circle, so it can be sent again. */
  connected: boolean;
}

function Note({
  message,
  ticking,
  children,
}: {
  message: string;
  ticking?: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View
      testID="nudge-trouble"
      style={[styles.note, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <View style={styles.heading}>
        <Icon name="warning" size={20} />
        <Text variant="label" strong style={styles.words}>
          {message}
        </Text>
      </View>
      {ticking !== undefined && (
        <Text variant="label" color="inkMuted" aria-live="off" style={styles.ticking}>
          {ticking}
        </Text>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function ResendButton({ nudge, label, urgent }: { nudge: NudgeView; label: string; urgent?: boolean }): ReactElement {
  const engine = useEngine();
  const resend = useAction(() => engine.nudges.resend(nudge.id, { urgent: urgent ?? nudge.urgent }), toastError);
  return <Button label={label} size="small" style={styles.wide} onPress={resend.run} />;
}

function DiscardButton({ nudge }: { nudge: NudgeView }): ReactElement {
  const engine = useEngine();
  const discard = useAction(() => engine.nudges.cancel(nudge.id), toastError);
  return <Button label={t('Discard')} size="small" variant="quiet" style={styles.wide} onPress={discard.run} />;
}

function RateLimited({ nudge, name, retryAt }: { nudge: NudgeView; name: string; retryAt: number }): ReactElement {
  const wait = retryAt - useNow(SECOND);
  return (
    <Note
      message={t('That is too many urgent nudges to {{name}} for now.', { name })}
      ticking={
        wait > 0 ? t('You can ring again in {{wait}}.', { wait: formatSpan(wait) }) : t('You can ring again now.')
      }
    >
      {wait <= 0 && <ResendButton nudge={nudge} label={t('Send as urgent')} />}
      <ResendButton nudge={nudge} label={t('Send as a normal nudge')} urgent={false} />
      <CallContactButton contactId={nudge.contactId} variant="secondary" size="small" style={styles.wide} />
      <DiscardButton nudge={nudge} />
    </Note>
  );
}

/** What went wrong with a sent nudge and what to do about it, or nothing. */
export function Trouble({ nudge, name, connected }: Props): ReactElement | null {
  const { failure } = nudge;
  if (nudge.state === 'failed') {
    if (connected && nudge.urgent && failure?.code === 'rate_limited' && failure.retryAt !== null) {
      return <RateLimited nudge={nudge} name={name} retryAt={failure.retryAt} />;
    }
    return (
      <Note message={errorMessage(failure)}>
        {connected && <ResendButton nudge={nudge} label={t('Try again')} />}
        <DiscardButton nudge={nudge} />
      </Note>
    );
  }
  if (!connected) return null;
  if (nudge.needsResend) {
    return (
      <Note message={t('{{name}} changed devices and cannot open this.', { name })}>
        <ResendButton nudge={nudge} label={t('Resend')} />
      </Note>
    );
  }
  if (!nudge.unconfirmed) return null;
  return (
    <Note message={t('This has not reached {{name}} yet. No device has confirmed it.', { name })}>
      <CallContactButton contactId={nudge.contactId} variant="primary" size="small" style={styles.wide} />
    </Note>
  );
}

const styles = StyleSheet.create({
  note: {
    maxWidth: '100%',
    width: 340,
    marginTop: space.xs,
    gap: space.xs,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  heading: { flexDirection: 'row', gap: space.sm },
  ticking: { marginStart: 20 + space.sm },
  wide: { flexGrow: 1 },
  words: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});

import type { NudgeView } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, radius, space, Text, Touchable, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { previewOf } from '@/platform/notice-text';

/** A screen has many of these buttons, so each says which nudge it is for. */
function subjectOf({ content }: NudgeView): string {
  return content.kind === 'unreadable' ? t('Unreadable nudge') : previewOf(content);
}

export function AcknowledgeButton({ nudge, onDone }: { nudge: NudgeView; onDone?: () => void }): ReactElement {
  const engine = useEngine();
  const acknowledge = useAction(async () => {
    await engine.nudges.acknowledge(nudge.id);
    onDone?.();
  }, toastError);
  return (
    <Button
      label={t('Acknowledge')}
      spokenLabel={t('Acknowledge: {{nudge}}', { nudge: subjectOf(nudge) })}
      icon="check"
      size="small"
      variant={nudge.urgent ? 'primary' : 'secondary'}
      onPress={acknowledge.run}
    />
  );
}

/** Reads as a word in the status line, with a full-size target around it. */
export function CancelButton({ nudge }: { nudge: NudgeView }): ReactElement {
  const engine = useEngine();
  const cancel = useAction(() => engine.nudges.cancel(nudge.id), toastError);
  return (
    <Touchable
      label={t('Cancel: {{nudge}}', { nudge: subjectOf(nudge) })}
      feedback="dim"
      onPress={cancel.run}
      style={styles.cancel}
    >
      <Text variant="caption" strong color="accent" style={styles.link}>
        {t('Cancel')}
      </Text>
    </Touchable>
  );
}

export const canCancel = (nudge: NudgeView): boolean =>
  nudge.direction === 'sent' && (nudge.state === 'queued' || (nudge.open && nudge.state !== 'failed'));

export const canAcknowledge = (nudge: NudgeView): boolean => nudge.direction === 'received' && nudge.open;

const styles = StyleSheet.create({
  cancel: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -space.sm,
    marginBottom: -22,
    paddingBottom: 14,
    borderRadius: radius.field,
  },
  link: { textDecorationLine: 'underline' },
});

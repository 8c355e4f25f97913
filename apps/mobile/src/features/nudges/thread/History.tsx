import type { Contact } from '@nudge/client';
import { MINUTE } from '@nudge/protocol';
import { type ReactElement, type Ref, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Loading, space, useAnnouncement } from '@/design';
import { useNow } from '@/engine';
import { t } from '@/locale';
import { previewOf } from '@/platform/notice-text';
import { NudgeRow } from '../bubble/NudgeRow';
import { statusOf } from '../bubble/status';
import { DayLine, NewDeviceLine } from './lines';
import type { ThreadListHandle } from './list';
import { awaitingAnswer, type Row, rowsOf } from './rows';
import { ThreadList } from './ThreadList';
import type { Thread } from './useThread';

interface Props {
  thread: Thread;
  /** Null once they have left the circle. */
  contact: Contact | null;
  name: string;
  list: Ref<ThreadListHandle>;
}

export function History({ thread, contact, name, list }: Props): ReactElement | null {
  const { window, failed, following, read, setAtEnd } = thread;
  const now = useNow(MINUTE);
  const newDevicesAt = contact?.newDevicesAt;
  const rows = useMemo(() => (window ? rowsOf(window, newDevicesAt ?? []) : []), [window, newDevicesAt]);
  const newest = following ? window?.nudges.at(-1) : undefined;
  useAnnouncement(newest && (statusOf(newest, name)?.words ?? previewOf(newest.content)));

  if (!window) return failed ? null : <Loading label={t('Opening the thread')} />;
  if (rows.length === 0) {
    return (
      contact && (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <EmptyState
            mascot={contact.mascot}
            title={t('Knock on {{name}}’s door', { name })}
            message={t('Send a note, a photo or a sticker. Only the two of you can read it.')}
          />
        </ScrollView>
      )
    );
  }

  const answerable = awaitingAnswer(window.nudges, now);
  function renderRow(row: Row): ReactElement {
    if (row.type === 'nudge') {
      return (
        <NudgeRow nudge={row.nudge} name={name} connected={contact !== null} offersAnswers={row.key === answerable} />
      );
    }
    return row.type === 'day' ? <DayLine at={row.at} now={now} /> : <NewDeviceLine name={name} />;
  }

  return (
    <ThreadList
      ref={list}
      rows={rows}
      renderRow={renderRow}
      label={t('Nudges')}
      following={following}
      onAtEndChange={setAtEnd}
      onNearStart={() => window.hasOlder && read('older')}
      onNearEnd={() => window.hasNewer && read('newer')}
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, padding: space.md } });

import { limits, type ReportReason, reportReasons } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Banner, Button, ChoiceGroup, Sheet, Text, TextField } from '@/design';
import { useAction, useEngine, useEngineState, usePreference } from '@/engine';
import { t } from '@/locale';
import { personKey } from '@/platform/person-preferences';
import { BlockConfirm, type PersonSheetProps } from './confirmations';

export function ReportSheet({ person, onClose }: PersonSheetProps): ReactElement {
  const { circle } = useEngine();
  const offline = useEngineState((state) => state.link === 'offline');
  const [reason, setReason] = useState<ReportReason>();
  // Kept, since one stray tap closes a sheet.
  const [note, setNote] = usePreference(personKey('report-note', person.userId));
  const [reported, setReported] = useState(false);
  const report = useAction(async (chosen: ReportReason) => {
    await circle.report(person.userId, chosen, note ?? '');
    setNote(null);
    setReported(true);
  });

  if (reported) {
    return (
      <BlockConfirm person={person} onClose={onClose} cancelLabel={t('Not now')}>
        <Banner
          tone="positive"
          message={
            offline
              ? t('Your report is saved, and goes out once you are back online.')
              : t('Thank you. Your report goes to this server’s host.')
          }
        />
      </BlockConfirm>
    );
  }

  const labels = { spam: t('Spam'), harassment: t('Harassment'), other: t('Something else') };
  return (
    <Sheet
      visible
      title={t('Report {{name}}', { name: person.displayName })}
      onClose={onClose}
      footer={
        <Button
          label={t('Send report')}
          onPress={() => reason && report.run(reason)}
          disabled={!reason}
          busy={report.busy}
        />
      }
    >
      <Text variant="label" color="inkMuted">
        {t('The server’s host reads your report, but cannot read your nudges. {{name}} is not told.', {
          name: person.displayName,
        })}
      </Text>
      <ChoiceGroup
        label={t('What happened?')}
        options={reportReasons.map((value) => ({ value, label: labels[value] }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('Note (optional)')}
        value={note ?? ''}
        onChangeText={(typed) => {
          setNote(typed || null);
          report.clearError();
        }}
        limit={limits.reportNote}
        error={report.error}
      />
    </Sheet>
  );
}

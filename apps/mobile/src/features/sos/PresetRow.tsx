import { limits } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Button, ListRow, Sheet, TextField } from '@/design';
import { useAction, useEngine } from '@/engine';
import { isolate, t } from '@/locale';
import { useSosPreset } from './preset';

export function PresetRow(): ReactElement {
  const engine = useEngine();
  const preset = useSosPreset();
  const [editing, setEditing] = useState(false);
  // Kept when the sheet is closed, so that a stray tap loses nothing.
  const [draft, setDraft] = useState<string>();
  const save = useAction(async () => {
    if (draft !== undefined) await engine.account.setSosPreset(draft);
    setDraft(undefined);
    setEditing(false);
  });
  return (
    <>
      <ListRow icon="edit" label={t('SOS message')} description={isolate(preset)} onPress={() => setEditing(true)} />
      <Sheet
        visible={editing}
        title={t('SOS message')}
        onClose={() => setEditing(false)}
        footer={<Button label={t('Save')} busy={save.busy} onPress={() => void save.run()} />}
      >
        <TextField
          label={t('What your people read')}
          hint={t('Add what would help them: a condition, a door code, who else to call.')}
          value={draft ?? preset}
          onChangeText={setDraft}
          limit={limits.sosMessage}
          error={save.error}
          multiline
          autoFocus
        />
      </Sheet>
    </>
  );
}

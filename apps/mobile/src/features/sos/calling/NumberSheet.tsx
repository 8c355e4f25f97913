import { parseInput, typedPhoneNumber } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Button, Sheet, TextField } from '@/design';
import { useAction } from '@/engine';
import { t } from '@/locale';
import { PhoneBookChoice } from './PhoneBookChoice';

interface Props {
  title: string;
  hint: string;
  saveLabel: string;
  number: string;
  /** It is a person's, so the phone book may have it. */
  personal?: boolean;
  onSave: (number: string) => void;
  onClose: () => void;
}

export function NumberSheet({ title, hint, saveLabel, number, personal, onSave, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(number);
  const save = useAction(async () => {
    onSave(parseInput(typedPhoneNumber, typed));
    onClose();
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={saveLabel} onPress={() => void save.run()} />}
    >
      <TextField
        label={t('Phone number')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void save.run()}
        hint={hint}
        error={save.error}
        inputMode="tel"
        autoFocus
        selectTextOnFocus
      />
      {personal && <PhoneBookChoice onChoose={setTyped} />}
    </Sheet>
  );
}

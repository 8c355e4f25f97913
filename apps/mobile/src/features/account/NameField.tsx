import { limits } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { TextField } from '@/design';
import { t } from '@/locale';

interface Props {
  value: string;
  error: string | undefined;
  autoFocus?: boolean;
  onChangeText: (name: string) => void;
  onSubmitEditing: () => void;
}

export function NameField(props: Props): ReactElement {
  return (
    <TextField
      {...props}
      label={t('Your name')}
      hint={t('Your circle sees it, and so does anyone you send a request to.')}
      limit={limits.displayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

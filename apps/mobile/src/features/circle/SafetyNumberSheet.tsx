import type { ReactElement } from 'react';
import { Button, Card, Sheet, Text, useFontScale } from '@/design';
import { useEngine } from '@/engine';
import { t } from '@/locale';
import type { PersonSheetProps } from './confirmations';

const FOUR_GROUPS = /(\d+ \d+ \d+ \d+) /g;
const TWO_GROUPS = /(\d+ \d+) /g;

export function SafetyNumberSheet({ person, onClose }: PersonSheetProps): ReactElement {
  const number = useEngine().circle.safetyNumber(person.userId);
  const line = useFontScale() > 1 ? TWO_GROUPS : FOUR_GROUPS;
  return (
    <Sheet visible title={t('Safety number')} onClose={onClose}>
      <Card>
        <Text
          selectable
          userText
          tabular
          strong
          align="center"
          testID="safety-number"
          style={{ writingDirection: 'ltr' }}
        >
          {number.replace(line, '$1\n').replaceAll(' ', '\u2002')}
        </Text>
      </Card>
      <Text>
        {t(
          'Compare it with {{name}}, in person or on a call. If you both see the same number, only the two of you can read your nudges.',
          {
            name: person.displayName,
          },
        )}
      </Text>
      <Text variant="label" color="inkMuted">
        {t('It changes whenever either of you adds or signs out a device.')}
      </Text>
      <Button label={t('Done')} onPress={onClose} variant="secondary" />
    </Sheet>
  );
}

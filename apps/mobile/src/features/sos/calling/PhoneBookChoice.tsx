import { type ReactElement, useState } from 'react';
import { Banner, Button, ListRow, Section } from '@/design';
import { useAction } from '@/engine';
import { isolate, t } from '@/locale';
import { DeviceError } from '@/platform/device-error';
import { hasPhoneBook, pickPhoneNumbers } from '@/platform/phone-book';

/** Picks one person's number from the phone book, where the device has one. */
export function PhoneBookChoice({ onChoose }: { onChoose: (number: string) => void }): ReactElement | null {
  const [several, setSeveral] = useState<string[]>([]);
  const pick = useAction(async () => {
    const picked = await pickPhoneNumbers();
    if (!picked) return;
    const numbers = [...new Set(picked)];
    setSeveral(numbers.length > 1 ? numbers : []);
    if (numbers[0] === undefined) throw new DeviceError(t('The phone book has no number for that person.'));
    if (numbers.length === 1) onChoose(numbers[0]);
  });
  if (!hasPhoneBook) return null;
  return (
    <>
      <Button label={t('Choose from phone book')} icon="people" variant="secondary" onPress={() => void pick.run()} />
      {pick.error !== undefined && <Banner tone="error" message={pick.error} />}
      {several.length > 0 && (
        <Section title={t('Which number?')}>
          {several.map((number) => (
            <ListRow
              key={number}
              icon="call"
              label={isolate(number)}
              chevron={false}
              onPress={() => onChoose(number)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

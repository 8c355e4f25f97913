import { limits } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Banner, Button, ChoiceGroup, Screen, Text } from '@/design';
import { useEngine } from '@/engine';
import { t } from '@/locale';
import { describeDevice } from './describe-device';
import type { SignIn } from './useSignIn';

export function DeviceStep({ signIn }: { signIn: SignIn }): ReactElement {
  const now = useEngine().now();
  const [chosenId, choose] = useState<string>();
  const chosen = signIn.devices.find(({ id }) => id === chosenId);
  return (
    <Screen
      title={t('Make room for this device')}
      form
      back={signIn.startOver}
      footer={
        <>
          {signIn.error !== undefined && <Banner tone="error" message={signIn.error} />}
          <Button
            label={t('Sign it out and continue')}
            onPress={() => signIn.verify({ replaceDeviceId: chosen?.id })}
            disabled={!chosen}
            busy={signIn.busy}
          />
        </>
      }
    >
      <Text>
        {t('An account has up to {{most}} devices. Choose with care: a quiet one may be the phone by your bed.', {
          most: limits.devicesPerUser,
        })}
      </Text>
      <ChoiceGroup
        label={t('Device to sign out')}
        value={chosenId}
        onChange={choose}
        options={signIn.devices.map((device) => ({ value: device.id, ...describeDevice(device, now) }))}
      />
    </Screen>
  );
}

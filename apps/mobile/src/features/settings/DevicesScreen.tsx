import { type DeviceSummary, limits, MINUTE } from '@nudge/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner, Button, Confirm, ListRow, Loading, Screen, Section, toast } from '@/design';
import { useAction, useEngine, useMe, useNow } from '@/engine';
import { describeDevice } from '@/features/account';
import { t } from '@/locale';

export function DevicesScreen(): ReactElement {
  const engine = useEngine();
  const { deviceId } = useMe();
  const now = useNow(MINUTE);
  const [devices, setDevices] = useState<readonly DeviceSummary[]>();
  const [leaving, setLeaving] = useState<DeviceSummary>();
  const { run: load, error } = useAction(async () => setDevices(await engine.account.listDevices()));
  const revoke = useAction(async ({ id }: DeviceSummary) => {
    await engine.account.revokeDevice(id);
    setDevices((listed) => listed?.filter((device) => device.id !== id));
    setLeaving(undefined);
    toast(t('That device is signed out'));
  });
  useEffect(() => {
    void load();
    return engine.onHappening(({ type }) => type === 'device.added' && load());
  }, [engine, load]);

  function ask(device: DeviceSummary): void {
    revoke.clearError();
    setLeaving(device);
  }

  const own = devices?.find(({ id }) => id === deviceId);
  const others = devices?.filter(({ id }) => id !== deviceId) ?? [];
  return (
    <Screen title={t('Devices')} back>
      {error !== undefined && (
        <Banner
          tone="error"
          title={t('Your devices could not be listed')}
          message={error}
          action={{ label: t('Try again'), onPress: load }}
        />
      )}
      {!devices && error === undefined && <Loading label={t('Asking the server for your devices')} />}
      {own && (
        <Section
          title={t('This device')}
          footer={
            others.length === 0
              ? t('You can sign in on up to {{most}} devices, and they all ring.', { most: limits.devicesPerUser })
              : undefined
          }
        >
          <ListRow userText {...describeDevice(own, now)} description={t('In use now')} />
        </Section>
      )}
      {others.length > 0 && (
        <Section
          title={t('Other devices')}
          footer={t('Each of these rings for you and can read your nudges. Sign out any that you don’t recognise.')}
        >
          {others.map((device) => (
            <ListRow
              key={device.id}
              userText
              {...describeDevice(device, now)}
              trailing={
                <Button
                  label={t('Sign out')}
                  spokenLabel={t('Sign out {{name}}', { name: device.name })}
                  onPress={() => ask(device)}
                  variant="secondary"
                  size="small"
                />
              }
            />
          ))}
        </Section>
      )}
      {leaving && (
        <Confirm
          visible
          title={t('Sign out {{name}}?', { name: leaving.name })}
          message={t('It stops ringing at once, and erases its keys and nudges when it next connects.')}
          confirmLabel={t('Sign out')}
          variant="danger"
          busy={revoke.busy}
          onConfirm={() => revoke.run(leaving)}
          onClose={() => setLeaving(undefined)}
        >
          {revoke.error !== undefined && <Banner tone="error" message={revoke.error} />}
        </Confirm>
      )}
    </Screen>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { Button, ListRow, Tag, toastError } from '@/design';
import { useAction, useIsInFront } from '@/engine';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { askForLocation, locationAccess, openLocationSettings } from '@/platform/location';
import type { LocationAccess } from '@/platform/location-contract';

function describe(access: LocationAccess): string {
  return {
    granted: t('So that your people can find you.'),
    approximate: t('Approximate only, which can be kilometres out.'),
    unasked: t('Off, so an SOS would have to ask first.'),
    denied: t('Blocked. An SOS goes out without your position.'),
    unsupported: t('Not available here. An SOS goes out without your position.'),
  }[access];
}

export function LocationAccessRow(): ReactElement {
  const inFront = useIsInFront();
  const [access, setAccess] = useState<LocationAccess>();
  useEffect(() => {
    // Read again on the way back from the system's settings.
    if (inFront) locationAccess().then(setAccess, reportError);
  }, [inFront]);
  const fix = useAction(
    async () => (access === 'unasked' ? setAccess(await askForLocation()) : openLocationSettings()),
    toastError,
  );
  const fixable = access === 'unasked' || access === 'denied' || access === 'approximate';
  return (
    <ListRow
      icon={access === 'granted' ? 'location' : 'location-off'}
      label={t('Location in an SOS')}
      description={access && describe(access)}
      status={access === 'granted' && <Tag tone="positive" icon="check" label={t('On')} />}
      trailing={
        fixable && (
          <Button
            label={t('Turn on')}
            spokenLabel={t('Turn on location')}
            variant="secondary"
            size="small"
            busy={fix.busy}
            onPress={() => void fix.run()}
          />
        )
      }
    />
  );
}

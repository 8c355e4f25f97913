import type { Position } from '@nudge/protocol';
import type { ComponentProps, ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, toast } from '@/design';
import { t } from '@/locale';
import { mapsLink } from './position';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'size'> & { position: Position };

export function OpenInMapsButton({ position, ...button }: Props): ReactElement {
  function open(): void {
    Linking.openURL(mapsLink(position, Platform.OS)).catch(() =>
      toast(t('No maps app could open it. Copy the coordinates instead.'), 'error'),
    );
  }
  return <Button {...button} label={t('Open in maps')} icon="map" onPress={open} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stickerLabel } from '../labels';

export function Sticker({ id, size }: { id: string; size: number }): ReactElement {
  return <View accessible role="img" aria-label={stickerLabel(id)} style={{ width: size, height: size }} />;
}

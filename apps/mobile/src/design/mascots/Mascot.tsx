import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MascotKind } from './knock';

export type MascotPose = 'idle' | 'knock' | 'knock-loop' | 'hop';

interface Props {
  kind: MascotKind;
  size: number;
  pose?: MascotPose;
  door?: boolean;
  onDone?: () => void;
}

export function Mascot({ size }: Props): ReactElement {
  return <View aria-hidden style={{ width: size, height: size }} />;
}

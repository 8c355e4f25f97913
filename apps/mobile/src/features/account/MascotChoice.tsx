import { type Mascot as MascotKind, mascots } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { ChoiceGroup, Mascot, mascotLabel } from '@/design';
import { playKnock } from '@/platform/sound';

interface Props {
  label: string;
  hideLabel?: boolean;
  value: MascotKind;
  onChange: (mascot: MascotKind) => void;
}

/** Each mascot hops and plays its own knock when it is chosen. */
export function MascotChoice({ onChange, ...group }: Props): ReactElement {
  const [hopping, setHopping] = useState<MascotKind>();
  return (
    <ChoiceGroup
      {...group}
      layout="tiles"
      options={mascots.map((kind) => ({
        value: kind,
        label: mascotLabel(kind),
        leading: (
          <Mascot kind={kind} size={84} pose={kind === hopping ? 'hop' : 'idle'} onDone={() => setHopping(undefined)} />
        ),
      }))}
      onChange={(kind) => {
        setHopping(kind);
        playKnock(kind);
        onChange(kind);
      }}
    />
  );
}

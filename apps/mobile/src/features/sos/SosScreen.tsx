import { type ReactElement, useState } from 'react';
import { useEngineState } from '@/engine';
import { SosHoldScreen } from './hold/SosHoldScreen';
import { OwnSosScreen } from './own/OwnSosScreen';
import { SosOverScreen } from './own/SosOverScreen';

/** Opening it never starts anything, since any app can fire a link. */
export function SosScreen(): ReactElement {
  const sos = useEngineState((state) => state.ownSos);
  const [resolvedHere, setResolvedHere] = useState(false);
  if (sos) return <OwnSosScreen key={sos.id} sos={sos} onResolve={() => setResolvedHere(true)} />;
  return resolvedHere ? <SosOverScreen onDone={() => setResolvedHere(false)} /> : <SosHoldScreen />;
}

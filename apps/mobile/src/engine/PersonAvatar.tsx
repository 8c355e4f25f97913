import type { Engine } from '@nudge/client';
import type { Profile } from '@nudge/protocol';
import { fromByteArray } from 'base64-js';
import { type ComponentProps, type ReactElement, useEffect, useReducer } from 'react';
import { Avatar } from '@/design';
import { useEngine, useEngineState } from './hooks';

interface Props extends Omit<ComponentProps<typeof Avatar>, 'name' | 'uri'> {
  person: Pick<Profile, 'displayName' | 'avatarId'>;
}

const uris = new Map<string, string>();
const loading = new Map<string, Promise<void>>();

function load(engine: Engine, avatarId: string): Promise<void> {
  const work =
    loading.get(avatarId) ??
    engine.account
      .avatar(avatarId)
      .then((jpeg) => void uris.set(avatarId, `data:image/jpeg;base64,${fromByteArray(jpeg)}`))
      .finally(() => loading.delete(avatarId));
  loading.set(avatarId, work);
  return work;
}

/** Shows the initial until the picture has loaded. */
export function PersonAvatar({ person: { displayName, avatarId }, ...avatar }: Props): ReactElement {
  const engine = useEngine();
  const uri = avatarId ? uris.get(avatarId) : undefined;
  const [, showLoaded] = useReducer((count: number) => count + 1, 0);
  const linkWhileMissing = useEngineState((state) => (avatarId && !uri ? state.link : null));
  useEffect(() => {
    // After a failure the initial stays, and the next change of link tries again.
    if (avatarId && linkWhileMissing) load(engine, avatarId).then(showLoaded, () => {});
  }, [engine, avatarId, linkWhileMissing]);
  return <Avatar {...avatar} name={displayName} uri={uri} />;
}

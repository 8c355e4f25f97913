import type { Engine } from '@nudge/client';
import { follow } from '@/platform/follow';
import { favouritesOf, widgetContent } from './content';
import { showWidget } from './show';

/** Keeps the widget in step with the theme and the favourites, and so empties it at sign-out. */
export function keepWidget(engine: Engine): void {
  let newest = 0;
  follow(
    engine,
    ({ me, contacts }) => [
      me?.theme,
      JSON.stringify(
        favouritesOf(contacts).map(({ userId, displayName, avatarId }) => [userId, displayName, avatarId]),
      ),
    ],
    async () => {
      const drawing = ++newest;
      const content = await widgetContent(engine);
      if (drawing === newest) await showWidget(content);
    },
  );
}

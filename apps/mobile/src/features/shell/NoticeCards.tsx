import type { Notice } from '@nudge/client';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { presentNoticesWith } from '@/platform/in-app-notices';
import { knock } from '@/platform/knock';
import { type NoticeText, noticeText } from '@/platform/notice-text';
import { isPassing, NoticeCard } from './NoticeCard';

interface Card {
  key: number;
  notice: Notice;
  text: NoticeText;
}

const MOST_SHOWN = 2;

/** The screen that it would open is open already, and shows the same. */
function isOnScreen({ text }: Pick<Card, 'text'>, path: string): boolean {
  return text.href === path && path !== '/';
}

function isReplacedBy(older: Card, newer: Card): boolean {
  return older.notice.type === newer.notice.type && older.text.href === newer.text.href;
}

/** A passing card that has no room is dropped. Any other waits its turn. */
function withCard(cards: Card[], card: Card): Card[] {
  return [card, ...cards.filter((other) => !isReplacedBy(other, card))].filter(
    ({ notice }, place) => place < MOST_SHOWN || !isPassing(notice),
  );
}

export function NoticeCards(): ReactElement {
  const path = usePathname();
  const userId = useEngineState((state) => state.me?.userId);
  const { top } = useSafeAreaInsets();
  const [cards, setCards] = useState<Card[]>([]);
  const nextKey = useRef(0);

  const present = useEffectEvent((notice: Notice) => {
    if (notice.type === 'nudge') knock(notice.from.mascot);
    const card = { key: nextKey.current++, notice, text: noticeText(notice) };
    // Welcome says itself that the pager was signed out.
    if (notice.type === 'signed_out' || isOnScreen(card, path)) return;
    setCards((shown) => withCard(shown, card));
  });
  // With the first drawing, since the engine is already connecting.
  useLayoutEffect(() => presentNoticesWith((notice) => present(notice)), []);
  useEffect(() => setCards((shown) => shown.filter((card) => !isOnScreen(card, path))), [path]);
  useEffect(() => {
    if (!userId) setCards([]);
  }, [userId]);

  return (
    <View
      role="region"
      aria-label={t('News')}
      aria-live="polite"
      pointerEvents="box-none"
      style={[styles.stack, { top: top + space.sm }]}
    >
      {cards.slice(0, MOST_SHOWN).map(({ key, notice, text }) => (
        <NoticeCard
          key={key}
          notice={notice}
          text={text}
          onGone={() => setCards((shown) => shown.filter((card) => card.key !== key))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', start: space.md, end: space.md, alignItems: 'center', gap: space.sm },
});

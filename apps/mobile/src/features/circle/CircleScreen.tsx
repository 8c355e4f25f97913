import { router, usePathname } from 'expo-router';
import { memo, type ReactElement, useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Screen, size, space, useFontScale, useWide } from '@/design';
import { useEngineState } from '@/engine';
import { CheckInCard } from '@/features/check-in';
import { t } from '@/locale';
import { ContactMenu } from './ContactMenu';
import { ContactTile } from './ContactTile';
import { EmptyCircle } from './EmptyCircle';
import { HomeDock } from './HomeDock';
import { useHomeBanners } from './useHomeBanners';
import { useTall } from './useTall';

/** Up to this many people get two large faces to a row. */
const FEW = 4;
const LARGE_FACE = 116;
const NARROWEST_TILE = 98;
const ROWS_IN_VIEW = 6;

function useGrid(people: number): { columns: number; faceSize: number } {
  const { width } = useWindowDimensions();
  const room = (useWide() ? size.sidebar : Math.min(width, size.column)) - 2 * space.md;
  const fitting = Math.floor(room / (NARROWEST_TILE * Math.sqrt(Math.max(1, useFontScale()))));
  if (people <= FEW) return { columns: 2, faceSize: LARGE_FACE };
  const columns = Math.max(2, fitting);
  return { columns, faceSize: Math.min(size.homeAvatar, Math.floor(room / columns) - space.gutter) };
}

/** Home on a phone, and the pane beside every other screen in a wide window. */
export function CircleScreen(): ReactElement {
  const wide = useWide();
  const path = usePathname();
  // Behind another screen, the faces are not drawn again each time that one changes.
  return <Circle wide={wide} path={wide ? path : '/'} />;
}

const Circle = memo(function Circle({ wide, path }: { wide: boolean; path: string }): ReactElement {
  const contacts = useEngineState((state) => state.contacts);
  const requestCount = useEngineState((state) => state.incomingRequests.length);
  const timerRuns = useEngineState((state) => state.checkIn !== null);
  const grid = useGrid(contacts.length);
  const [menuFor, setMenuFor] = useState<string>();

  // The pane swaps what is beside it, so that Back does not walk through every face that was tapped.
  const swaps = useRef(false);
  swaps.current = path !== '/';
  const open = useCallback((href: string) => (swaps.current ? router.replace(href) : router.navigate(href)), []);
  const openThread = useCallback((contactId: string) => open(`/thread/${contactId}`), [open]);
  const banners = useHomeBanners(open);
  // The faces come first, so only the most pressing banners stand above them.
  const fitting = useTall() ? 2 : 1;
  const above = contacts.length === 0 ? banners.length : fitting;

  return (
    <Screen
      testID="home"
      title={t('Circle')}
      landmark={wide ? 'navigation' : 'main'}
      scroll={false}
      contentStyle={styles.dockFirst}
      actions={
        <>
          <IconButton icon="people" label={t('Requests')} badge={requestCount} onPress={() => open('/requests')} />
          <IconButton icon="settings" label={t('Settings')} onPress={() => open('/settings')} />
        </>
      }
    >
      <HomeDock open={open} />
      <FlatList
        key={grid.columns}
        data={contacts}
        extraData={path}
        initialNumToRender={ROWS_IN_VIEW}
        numColumns={grid.columns}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <ContactTile
            {...grid}
            contact={item}
            selected={path === `/thread/${item.userId}`}
            onOpen={openThread}
            onMenu={setMenuFor}
          />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.cards}>
            {banners.slice(0, above)}
            {timerRuns && <CheckInCard />}
          </View>
        }
        ListEmptyComponent={<EmptyCircle onAdd={() => open('/add')} />}
        ListFooterComponent={
          contacts.length > 0 ? (
            <>
              {banners.slice(above)}
              {!timerRuns && <CheckInCard />}
            </>
          ) : null
        }
        ListFooterComponentStyle={[styles.cards, styles.last]}
      />
      {menuFor !== undefined && <ContactMenu visible contactId={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  // A keyboard or screen reader reaches SOS without passing every face.
  dockFirst: { flexDirection: 'column-reverse' },
  list: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
  cards: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
  last: { marginTop: 'auto', paddingTop: space.lg },
});

import { PagerError } from '@nudge/protocol';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Icon, ProgressRing, radius, space, Text, Touchable, useTheme } from '@/design';
import { errorMessage, useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { PhotoViewer } from './PhotoViewer';
import { useNearView } from './useNearView';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  nudgeId: string;
  width: number;
  height: number;
  label: string;
}

const WIDTH = 260;
const TALLEST = 3 / 4;
const WIDEST = 2;

/** It has its final size before it has loaded, so the thread never jumps. */
export function NudgePhoto({ nudgeId, width, height, label }: Props): ReactElement {
  const { colors } = useTheme();
  const engine = useEngine();
  const frame = useRef<View>(null);
  const [viewing, setViewing] = useState(false);
  const [tries, setTries] = useState(1);
  const [brokenUri, setBrokenUri] = useState<string>();
  const wantedTry = useNearView(frame) || viewing ? tries : 0;
  const load = useMemo(() => (wantedTry ? () => engine.nudges.media(nudgeId) : null), [engine, nudgeId, wantedTry]);
  const { uri, error: loadError } = usePhotoUri(load);
  const uploaded = useEngineState((state) => state.uploads[nudgeId]);
  const error = uri && uri === brokenUri ? errorMessage(new PagerError('media_damaged')) : loadError;
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, width / height));

  return (
    <View ref={frame} style={[styles.frame, { backgroundColor: colors.divider }]}>
      {error ? (
        <View style={[styles.centre, styles.failure]}>
          <Icon name="photo" />
          <Text variant="label" align="center">
            {error}
          </Text>
          <Button label={t('Try again')} variant="surface" size="small" onPress={() => setTries(tries + 1)} />
        </View>
      ) : (
        <Touchable
          label={label}
          feedback="dim"
          onPress={() => setViewing(true)}
          style={[styles.centre, { aspectRatio }]}
        >
          {uri ? (
            <Image source={{ uri }} onError={() => setBrokenUri(uri)} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="photo" size={32} color="inkMuted" />
          )}
        </Touchable>
      )}
      {uploaded !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.centre, styles.veil, { backgroundColor: colors.scrim }]}>
          <ProgressRing progress={uploaded} size={56} color="onBackdrop" track="scrim" label={t('Uploading')} />
        </View>
      )}
      {viewing && uri && (
        <PhotoViewer uri={uri} width={width} height={height} label={label} onClose={() => setViewing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, maxWidth: '100%', borderRadius: radius.card - space.xs, overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  failure: { gap: space.sm, padding: space.lg },
  veil: { pointerEvents: 'none' },
});

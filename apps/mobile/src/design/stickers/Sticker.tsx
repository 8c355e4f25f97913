import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Drawing } from '../art/Drawing';
import { paint } from '../art/shapes';
import { roundedFamily } from '../environment/typography';
import { stickerLabel } from '../labels';
import { radius } from '../tokens';
import { stickerArt } from './art';
import { isStickerId } from './ids';

/** The caption is part of the picture, so it scales with the sticker and not with the person's text size. */
export function Sticker({ id, size }: { id: string; size: number }): ReactElement {
  const known = isStickerId(id) ? id : undefined;
  const shapes = useMemo(() => stickerArt(known), [known]);
  const label = stickerLabel(id);
  const fontSize = size * 0.115;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Drawing shapes={shapes} size={size} />
      <View aria-hidden style={[styles.caption, { borderWidth: size * 0.02, paddingHorizontal: size * 0.06 }]}>
        <Text allowFontScaling={false} style={[styles.words, { fontSize, lineHeight: fontSize * 1.35 }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    borderRadius: radius.pill,
    borderColor: paint.white,
    backgroundColor: paint.ink,
  },
  words: { fontFamily: roundedFamily, color: paint.white, textAlign: 'center' },
});

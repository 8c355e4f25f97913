import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet, Sticker, type StickerId, space, stickerIds, stickerLabel, Touchable } from '@/design';
import { t } from '@/locale';

interface Props {
  urgent: boolean;
  onPick: (id: StickerId) => void;
  onClose: () => void;
}

const LARGEST = 116;

export function StickerSheet({ urgent, onPick, onClose }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const size = Math.min(LARGEST, Math.floor((width - 2 * space.gutter - 2 * space.md) / 3));
  return (
    <Sheet visible title={urgent ? t('Send an urgent sticker') : t('Send a sticker')} onClose={onClose}>
      <View style={styles.grid}>
        {stickerIds.map((id) => (
          <Touchable key={id} label={stickerLabel(id)} onPress={() => onPick(id)}>
            <View aria-hidden>
              <Sticker id={id} size={size} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
});

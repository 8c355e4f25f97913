import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, Sticker, type StickerId, space, stickerIds, stickerLabel, Touchable } from '@/design';
import { t } from '@/locale';

interface Props {
  urgent: boolean;
  onPick: (id: StickerId) => void;
  onClose: () => void;
}

export function StickerSheet({ urgent, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet visible title={urgent ? t('Send an urgent sticker') : t('Send a sticker')} onClose={onClose}>
      <View style={styles.grid}>
        {stickerIds.map((id) => (
          <Touchable key={id} label={stickerLabel(id)} onPress={() => onPick(id)}>
            <View aria-hidden>
              <Sticker id={id} size={104} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.lg },
});

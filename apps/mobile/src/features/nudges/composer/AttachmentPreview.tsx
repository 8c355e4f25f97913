import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton, space, Text, useTheme } from '@/design';
import { DraftPhoto, VoicePlayer } from '@/features/media';
import { t } from '@/locale';
import type { Attachment } from '@/platform/drafts';

export function AttachmentPreview({
  attachment,
  onRemove,
}: {
  attachment: Attachment;
  onRemove: () => void;
}): ReactElement {
  return (
    <View style={[styles.row, styles.spread]}>
      {attachment.kind === 'photo' ? (
        <DraftPhoto photo={attachment} />
      ) : (
        <VoicePlayer load={async () => attachment.bytes} durationMs={attachment.durationMs} pen="ink" />
      )}
      <IconButton
        icon="trash"
        label={attachment.kind === 'photo' ? t('Remove photo') : t('Remove recording')}
        onPress={onRemove}
      />
    </View>
  );
}

export function Preparing(): ReactElement {
  return (
    <View role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={useTheme().colors.accent} />
      <Text variant="label" color="inkMuted">
        {t('Getting it ready')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.sm, paddingVertical: space.sm },
  spread: { justifyContent: 'space-between' },
});

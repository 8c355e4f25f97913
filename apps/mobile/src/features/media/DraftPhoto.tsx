import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius, Touchable, useTheme } from '@/design';
import { t } from '@/locale';
import type { Photo } from '@/platform/photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoUri } from './usePhotoUri';

const HEIGHT = 96;

export function DraftPhoto({ photo: { bytes, width, height } }: { photo: Photo }): ReactElement {
  const { colors } = useTheme();
  const [viewing, setViewing] = useState(false);
  const { uri } = usePhotoUri(useCallback(async () => bytes, [bytes]));
  const label = t('Photo to send');
  return (
    <>
      <Touchable
        label={label}
        feedback="dim"
        onPress={() => setViewing(true)}
        style={[styles.preview, { width: HEIGHT * Math.min(2, width / height), backgroundColor: colors.divider }]}
      >
        {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {viewing && uri && (
        <PhotoViewer uri={uri} width={width} height={height} label={label} onClose={() => setViewing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: HEIGHT, borderRadius: radius.field, overflow: 'hidden' } });

import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner, Button, IconButton, space, toast } from '@/design';
import { PersonAvatar, useAction, useEngine, useMe } from '@/engine';
import { t } from '@/locale';
import { DeviceError } from '@/platform/device-error';
import { avatarPhoto, hasCamera, type PhotoSource, pickPhoto } from '@/platform/photo';

export function AvatarPicker(): ReactElement {
  const { account } = useEngine();
  const me = useMe();
  const [problem, setProblem] = useState<DeviceError>();
  /** The last choice, so that a failed upload can be tried again without picking again. */
  const [chosen, setChosen] = useState<Uint8Array | null>(null);
  const save = useAction(async (jpeg: Uint8Array | null) => {
    setChosen(jpeg);
    setProblem(undefined);
    await account.setAvatar(jpeg);
    toast(jpeg ? t('Photo saved') : t('Photo removed'));
  });
  const pick = useAction(async (source: PhotoSource) => {
    save.clearError();
    setProblem(undefined);
    try {
      const photo = await pickPhoto(source, avatarPhoto);
      if (photo) await save.run(photo.bytes);
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      setProblem(error);
    }
  });
  const pickError = problem?.message ?? pick.error;

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <PersonAvatar person={me} size={128} />
      </View>
      <View style={styles.row}>
        <Button
          label={me.avatarId ? t('Change photo') : t('Choose a photo')}
          icon="photo"
          onPress={() => pick.run('library')}
          busy={pick.busy || save.busy}
          variant="secondary"
          size="small"
        />
        {hasCamera && (
          <IconButton label={t('Take a photo')} icon="camera" onPress={() => pick.run('camera')} variant="secondary" />
        )}
        {me.avatarId && (
          <IconButton label={t('Remove photo')} icon="trash" onPress={() => save.run(null)} variant="secondary" />
        )}
      </View>
      {pickError !== undefined && (
        <Banner
          tone="error"
          message={pickError}
          action={
            problem?.fixInSettings
              ? { label: t('Open settings'), onPress: () => void Linking.openSettings() }
              : undefined
          }
        />
      )}
      {save.error !== undefined && (
        <Banner tone="error" message={save.error} action={{ label: t('Try again'), onPress: () => save.run(chosen) }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});

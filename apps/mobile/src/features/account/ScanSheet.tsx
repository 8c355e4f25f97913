import { type ReactElement, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Banner, Button, radius, Sheet, Text, useTheme } from '@/design';
import { t } from '@/locale';
import { QrCamera } from '@/platform/scanner';
import type { CameraProblem } from '@/platform/scanner-contract';

interface Props {
  hint: string;
  /** Takes a code's text, or returns a sentence on why not, and scanning goes on. */
  onScan: (text: string) => string | undefined;
  onClose: () => void;
}

/** The camera runs for as long as this is mounted. */
export function ScanSheet({ hint, onScan, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const [problem, setProblem] = useState<CameraProblem>();
  const [refusal, setRefusal] = useState<string>();

  function take(text: string): void {
    const reason = onScan(text);
    if (reason) setRefusal(reason);
    else onClose();
  }

  return (
    <Sheet visible title={t('Scan a QR code')} onClose={onClose}>
      {problem ? (
        <Banner
          tone="error"
          message={
            problem === 'denied'
              ? t('Urgent Nudge may not use the camera. Allow it in your settings, or type instead.')
              : t('No camera could be started here. Type instead.')
          }
          action={
            problem === 'denied' && Platform.OS !== 'web'
              ? { label: t('Open settings'), onPress: () => void Linking.openSettings() }
              : { label: t('Try again'), onPress: () => setProblem(undefined) }
          }
        />
      ) : (
        <>
          <View aria-hidden style={[styles.camera, { backgroundColor: colors.backdrop }]}>
            <QrCamera onScan={take} onProblem={setProblem} />
            <View style={[styles.frame, { borderColor: colors.onBackdrop }]} />
          </View>
          {refusal ? (
            <Banner tone="error" message={refusal} />
          ) : (
            <Text color="inkMuted" align="center">
              {hint}
            </Text>
          )}
        </>
      )}
      <Button label={t('Type instead')} onPress={onClose} variant="secondary" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  frame: { width: '68%', aspectRatio: 1, borderWidth: 3, borderRadius: radius.sheet },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/locale';
import { IconButton } from './IconButton';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Goes back, or to Home when the screen was opened by a link. */
export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  return <IconButton icon="back" label={t('Back')} onPress={onPress} />;
}

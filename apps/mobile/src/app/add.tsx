import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddContactScreen } from '@/features/circle';

export default function Add(): ReactElement {
  const [id] = [useLocalSearchParams().id].flat();
  return <AddContactScreen key={id} linkedId={id} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ThreadScreen } from '@/features/nudges';

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} contactId={id} />;
}

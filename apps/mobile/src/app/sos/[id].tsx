import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IncomingSosScreen } from '@/features/sos';

export default function IncomingSosRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncomingSosScreen sosId={id} />;
}

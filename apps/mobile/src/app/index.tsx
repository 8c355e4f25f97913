import type { ReactElement } from 'react';
import { useWide } from '@/design';
import { useFirstPagerCheck } from '@/features/account';
import { CircleScreen } from '@/features/circle';
import { NothingOpen } from '@/features/shell';

export default function Home(): ReactElement {
  useFirstPagerCheck();
  return useWide() ? <NothingOpen /> : <CircleScreen />;
}

import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

export function useNearView(view: RefObject<View | null>): boolean {
  const [near, setNear] = useState(false);
  useEffect(() => {
    const options = { threshold: 0, scrollMargin: '600px' };
    const observer = new IntersectionObserver((entries) => setNear(Boolean(entries.at(-1)?.isIntersecting)), options);
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
  return near;
}

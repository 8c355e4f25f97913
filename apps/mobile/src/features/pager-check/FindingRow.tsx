import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ListRow, Tag, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import type { Finding } from '@/platform/pager-check-contract';
import { checkPager } from './findings';
import { wordingOf } from './requirements';

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const engine = useEngine();
  const { icon, label, without } = wordingOf(finding);
  const fix = useAction(async () => {
    await finding.fix?.();
    await checkPager(engine);
  }, toastError);

  function status(): ReactElement {
    if (finding.state === 'granted') return <Tag tone="positive" icon="check" label={t('On')} />;
    if (finding.state === 'unavailable') return <Tag icon="minus" label={t('No')} />;
    if (!finding.fix) return <Tag icon="warning" label={t('Off')} />;
    return (
      <Button
        size="small"
        label={t('Fix')}
        spokenLabel={t('Fix {{setting}}', { setting: label })}
        busy={fix.busy}
        onPress={() => void fix.run()}
      />
    );
  }

  return (
    <ListRow
      testID={`check-${finding.requirement}`}
      icon={icon}
      label={label}
      description={finding.state === 'granted' ? undefined : without}
      trailing={<View>{status()}</View>}
    />
  );
}

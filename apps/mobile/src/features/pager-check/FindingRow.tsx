import type { ReactElement } from 'react';
import { Button, ListRow, Tag, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import type { Finding } from '@/platform/pager-check-contract';
import { checkPager } from './findings';
import { wordingOf } from './requirements';

function StateTag({ state }: Pick<Finding, 'state'>): ReactElement {
  if (state === 'granted') return <Tag tone="positive" icon="check" label={t('On')} />;
  if (state === 'unavailable') return <Tag icon="minus" label={t('No')} />;
  return <Tag icon="warning" label={t('Off')} />;
}

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const engine = useEngine();
  const { icon, label, without } = wordingOf(finding);
  const fix = useAction(async () => {
    await finding.fix?.();
    await checkPager(engine);
  }, toastError);

  const fixable = finding.state === 'missing' && finding.fix !== undefined;

  return (
    <ListRow
      testID={`check-${finding.requirement}`}
      icon={icon}
      label={label}
      description={finding.state === 'granted' ? undefined : without}
      status={!fixable && <StateTag state={finding.state} />}
      trailing={
        fixable && (
          <Button
            size="small"
            label={t('Fix')}
            spokenLabel={t('Fix {{setting}}', { setting: label })}
            busy={fix.busy}
            onPress={() => void fix.run()}
          />
        )
      }
    />
  );
}

import type { ReactElement } from 'react';
import { t } from '@/locale';
import { useLargeText } from '../environment/useLargeText';
import type { IconName } from '../icons/paths';
import { type Action, Button } from './Button';
import type { ButtonVariant } from './buttonLooks';
import { Section } from './Card';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface MenuAction extends Action {
  description?: string;
  disabled?: boolean;
}

/** A menu. It closes itself before it runs the chosen action. */
export function ActionSheet({
  actions,
  children,
  ...sheet
}: SheetProps & { actions: readonly MenuAction[] }): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <Section>
        {actions.map(({ onPress, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            chevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}

interface ConfirmProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the dialog, so that it can show `busy` or an error. */
  onConfirm: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Confirm({
  message,
  confirmLabel,
  cancelLabel = t('Cancel'),
  onConfirm,
  variant,
  icon,
  busy,
  disabled,
  children,
  ...sheet
}: ConfirmProps): ReactElement {
  const large = useLargeText();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            variant={variant}
            icon={icon}
            busy={busy}
            disabled={disabled}
          />
          <Button label={cancelLabel} onPress={sheet.onClose} variant="quiet" size="small" />
        </>
      }
    >
      {/* With large text, a warning after the message would be out of sight. */}
      {large && children}
      <Text color="inkMuted">{message}</Text>
      {!large && children}
    </Sheet>
  );
}

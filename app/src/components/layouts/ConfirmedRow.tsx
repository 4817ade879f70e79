import { useState, type ReactElement, type ReactNode } from 'react';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import { Dialog, ListRow, Notice, type IconName } from '../ui';

interface ConfirmedRowProps {
  label: string;
  icon: IconName;
  question: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  disabled?: boolean;
  onConfirm: () => Promise<void>;
  children?: ReactNode;
}

/** A row that asks before it acts. A failure shows in the dialog, which stays open for another try. */
export function ConfirmedRow({
  label,
  icon,
  question,
  message,
  confirmLabel,
  danger,
  disabled,
  onConfirm,
  children,
}: ConfirmedRowProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAttempt();

  async function confirm(): Promise<void> {
    await onConfirm();
    setAsking(false);
  }

  return (
    <>
      <ListRow
        title={label}
        icon={icon}
        danger={danger}
        disabled={disabled}
        right={null}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon={icon}
        title={question}
        message={message}
        action={{
          label: confirmLabel,
          variant: danger ? 'danger' : 'primary',
          busy,
          onPress: () => run(confirm),
        }}
        onClose={() => setAsking(false)}
      >
        {failure ? <Notice tone="danger" message={failure} /> : children}
      </Dialog>
    </>
  );
}

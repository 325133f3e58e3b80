import Button from './Button';
import Footnote from './Footnote';
import Notice from './Notice';
import Sheet from './Sheet';

export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel = 'Not now',
  isDestructive = false,
  isPending = false,
  disabledReason,
  errorMessage,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      {children}
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      {disabledReason && <Footnote>{disabledReason}</Footnote>}
      <Button
        label={confirmLabel}
        isDisabled={Boolean(disabledReason)}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={dismissLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

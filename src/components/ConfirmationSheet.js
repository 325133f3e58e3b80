import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel = 'Not now',
  isDestructive = false,
  isPending = false,
  errorMessage,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      {children}
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={dismissLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

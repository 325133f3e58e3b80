import { Button } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { createContext, useRef, useState } from 'react';

export const CloseDialogContext = createContext(null);

/**
 * Mounts its child dialog afresh on each click. `isAvailable` hides only the button, so that a live change to the
 * record does not discard an open form.
 */
export default function DialogButton({ label, icon: Icon, isAvailable = true, children, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const buttonRef = useRef(null);

  useDidUpdate(() => {
    if (!isOpen) {
      buttonRef.current?.focus();
    }
  }, [isOpen]);

  return (
    <>
      {isAvailable && (
        <Button
          ref={buttonRef}
          leftSection={Icon && <Icon size={16} />}
          onClick={() => setIsOpen(true)}
          {...buttonProps}
        >
          {label}
        </Button>
      )}
      {isOpen && <CloseDialogContext value={() => setIsOpen(false)}>{children}</CloseDialogContext>}
    </>
  );
}

import { useAction } from './useAction';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import { useIsOnline } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';

/** Confirms, calls the function `functionName` with `input`, and closes. A refusal is shown in the sheet. */
export default function OperationSheet({ functionName, input, onSuccess, onClose, ...sheetProps }) {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const { runAction, isPending, errorMessage } = useAction(async () => {
    await functions.callFunction(functionName, input);
    onClose();
    onSuccess?.();
  });
  return (
    <ConfirmationSheet
      disabledReason={!isOnline && 'Reconnect to do this.'}
      isPending={isPending}
      errorMessage={errorMessage}
      onConfirm={runAction}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../utils/errorMessages';

/**
 * Wraps an async `action` with a pending flag, an error and haptic feedback. `runAction` never rejects, and ignores
 * a call while another is pending.
 */
export function useAction(action, { onError, hasSuccessFeedback = true } = {}) {
  const { haptics } = useServices();
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isPending: false, error: null });
      if (hasSuccessFeedback) {
        haptics.playSuccess();
      }
    } catch (error) {
      setState({ isPending: false, error });
      haptics.playError();
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, errorMessage: state.error && getErrorMessage(state.error), runAction };
}

/** `useAction` for a control that has no room for an error beside it. A failure appears as a toast. */
export function useToastAction(action) {
  const showToast = useToast();
  return useAction(action, { hasSuccessFeedback: false, onError: (error) => showToast(getErrorMessage(error)) });
}

/** `useAction` for a react-hook-form `form`. `submitForm` validates, and then calls `action` with the parsed values. */
export function useFormAction(form, action) {
  const { haptics } = useServices();
  const { runAction, ...state } = useAction(action);
  const submitForm = () =>
    form.handleSubmit(
      (values) => runAction(values),
      () => haptics.playError(),
    )();
  return { ...state, submitForm };
}

import { notifications } from '@mantine/notifications';

import { getErrorText } from './errorText';
import { getToneColor } from '../styles/theme';

function showToast(message, tone, options) {
  notifications.show({
    message,
    color: getToneColor(tone),
    withBorder: true,
    closeButtonProps: { 'aria-label': 'Dismiss' },
    ...options,
  });
}

export function showSuccess(message) {
  showToast(message, 'success');
}

export function showWarning(message) {
  showToast(message, 'accent', { autoClose: false });
}

export function showFailure(error) {
  showToast(getErrorText(error), 'danger');
}

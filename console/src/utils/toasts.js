import { notifications } from '@mantine/notifications';

import { getErrorText } from './errorText';
import { getToneColor } from '../styles/theme';

function showToast(message, tone) {
  notifications.show({
    message,
    color: getToneColor(tone),
    withBorder: true,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}

export function showSuccess(message) {
  showToast(message, 'success');
}

export function showFailure(error) {
  showToast(getErrorText(error), 'danger');
}

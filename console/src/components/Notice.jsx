import { Group, Text } from '@mantine/core';
import { IoAlertCircleOutline, IoInformationCircleOutline } from 'react-icons/io5';

import { getToneColor } from '../styles/theme';

export default function Notice({ tone = 'info', children }) {
  const isAlert = tone === 'danger';
  const Icon = isAlert ? IoAlertCircleOutline : IoInformationCircleOutline;
  return (
    <Group
      role={isAlert ? 'alert' : 'status'}
      className="tinted"
      style={{ '--tone': getToneColor(tone) }}
      bdrs={12}
      px="sm"
      py="xs"
      gap="xs"
      wrap="nowrap"
      align="flex-start"
    >
      <Icon size={20} aria-hidden />
      <Text className="multiline" c={getToneColor('text')} flex={1}>
        {children}
      </Text>
    </Group>
  );
}

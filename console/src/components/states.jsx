import { Button, Center, Group, Skeleton, Stack, Text } from '@mantine/core';
import { IoCloudOfflineOutline, IoFileTrayOutline } from 'react-icons/io5';

import { getToneColor } from '../styles/theme';
import { getErrorText } from '../utils/errorText';

const SKELETON_ROW_COUNT = 4;

export function EmptyState({ icon: Icon = IoFileTrayOutline, tone = 'accent', title = 'Nothing yet', text, children }) {
  return (
    <Stack align="center" gap={4} p="xl" ta="center">
      <Center className="tinted" style={{ '--tone': getToneColor(tone) }} w={44} h={44} bdrs={12} mb={8}>
        <Icon size={22} aria-hidden />
      </Center>
      <Text size="lg" fw={600}>
        {title}
      </Text>
      <Text c="dimmed" maw={420}>
        {text}
      </Text>
      {children && <Group mt="sm">{children}</Group>}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <div role="alert">
      <EmptyState icon={IoCloudOfflineOutline} tone="danger" title="This didn’t load" text={getErrorText(error)}>
        <Button variant="default" onClick={onRetry}>
          Retry
        </Button>
      </EmptyState>
    </div>
  );
}

function LoadingState() {
  return (
    <Stack role="status" aria-label="Loading" p="lg" gap="xl">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Group key={rowIndex} gap="xl" wrap="nowrap">
          <Skeleton h={14} flex={2} />
          <Skeleton h={14} flex={4} />
          <Skeleton h={14} flex={1} />
        </Group>
      ))}
    </Stack>
  );
}

/** Renders a listener's `result` as its loading, error or `empty` state, or as `children(data)`. */
export function QueryResult({ result: { data, isLoading, error, retry }, empty = null, children }) {
  if (isLoading) {
    return <LoadingState />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return data === null || data.length === 0 ? empty : children(data);
}

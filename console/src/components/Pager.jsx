import { Button, Group, Text } from '@mantine/core';

export default function Pager({ page: { pageIndex, hasNextPage, showPreviousPage, showNextPage } }) {
  if (pageIndex === 0 && !hasNextPage) {
    return null;
  }
  return (
    <Group component="nav" aria-label="Pages" px="md" py="xs" gap="xs">
      <Text size="xs" c="dimmed" flex={1}>
        Page {pageIndex + 1}
      </Text>
      <Button variant="default" size="xs" disabled={pageIndex === 0} onClick={showPreviousPage}>
        Previous
      </Button>
      <Button variant="default" size="xs" disabled={!hasNextPage} onClick={showNextPage}>
        Next
      </Button>
    </Group>
  );
}

import { Box, Text } from '@mantine/core';

export default function Summary({ title, detail }) {
  return (
    <Box miw={0}>
      <Text fw={600} size="sm">
        {title}
      </Text>
      {detail && (
        <Text size="xs" c="dimmed">
          {detail}
        </Text>
      )}
    </Box>
  );
}

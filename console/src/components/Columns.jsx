import { Group, Stack } from '@mantine/core';

export default function Columns({ aside, children }) {
  return (
    <Group align="flex-start" wrap="nowrap">
      <Stack flex={1} miw={0}>
        {children}
      </Stack>
      <Stack w="29%">{aside}</Stack>
    </Group>
  );
}

import { Button, Group, Text } from '@mantine/core';

export default function DiscardPrompt({ onKeep, onDiscard }) {
  return (
    <Group gap="xs" role="alert">
      <Text fw={600} flex={1}>
        Discard what you entered?
      </Text>
      <Button variant="default" autoFocus onClick={onKeep}>
        Keep editing
      </Button>
      <Button variant="danger" onClick={onDiscard}>
        Discard
      </Button>
    </Group>
  );
}

import { Stack, Text } from '@mantine/core';

/** `details` maps each label to its value. An empty value is left out. */
export default function DetailList({ details }) {
  return (
    <Stack component="dl" m={0} p="md" pt={4} gap="sm">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text component="dd" className="multiline">
              {value}
            </Text>
          </div>
        ))}
    </Stack>
  );
}

import { BRAND_MARK_PATHS, OPERATOR_NAME } from '@aurelane/domain/brand';
import { Group, Text } from '@mantine/core';

export default function Brand() {
  return (
    <Group gap="sm">
      <svg viewBox="0 0 64 64" width={34} height={34} aria-hidden>
        {BRAND_MARK_PATHS.map(({ path, color }) => (
          <path key={path} d={path} fill={color} />
        ))}
      </svg>
      <div>
        <Text fw={700} lts={3} tt="uppercase" lh={1.2}>
          {OPERATOR_NAME}
        </Text>
        <Text size="xs" c="dimmed">
          Operations
        </Text>
      </div>
    </Group>
  );
}

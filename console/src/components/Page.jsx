import { ActionIcon, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { IoArrowBack } from 'react-icons/io5';
import { Link } from 'react-router';

export default function Page({ title, subtitle, status, parentPath, actions, children }) {
  useDocumentTitle(`${title} · Aurelane Operations`);
  return (
    <Stack>
      <Group component="header" wrap="nowrap" gap="sm" mb={4}>
        {parentPath && (
          <ActionIcon
            component={Link}
            to={parentPath}
            variant="default"
            size={36}
            radius="xl"
            mr={4}
            aria-label="Back to the list"
          >
            <IoArrowBack size={18} />
          </ActionIcon>
        )}
        <Box flex={1} miw={0}>
          <Group gap="sm">
            <Title miw={0}>{title}</Title>
            {status}
          </Group>
          <Text c="dimmed">{subtitle}</Text>
        </Box>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}

import { Center, Stack, Text, Title } from '@mantine/core';

import Brand from '../../components/Brand';

export default function SignInLayout({ title, description, children }) {
  return (
    <Center component="main" className="sign-in-backdrop" mih="100vh">
      <Stack className="panel" w={420} p={32}>
        <Brand />
        <div>
          <Title mt="sm" mb={4}>
            {title}
          </Title>
          <Text c="dimmed">{description}</Text>
        </div>
        {children}
      </Stack>
    </Center>
  );
}

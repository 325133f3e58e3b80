import { Button, Flex, Stack } from '@mantine/core';
import { IoWarningOutline } from 'react-icons/io5';
import { Outlet, ScrollRestoration } from 'react-router';

import ConnectionNotice from './ConnectionNotice';
import Sidebar from './Sidebar';
import { EmptyState } from '../components/states';

export function PageFailure() {
  return (
    <EmptyState icon={IoWarningOutline} tone="danger" title="This page stopped working" text="Reload to try again.">
      <Button variant="default" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </EmptyState>
  );
}

export default function Layout() {
  return (
    <Flex>
      <Sidebar />
      <Stack component="main" flex={1} miw={0} maw={1480} mx="auto" px={28} py={24}>
        <ConnectionNotice />
        <Outlet />
      </Stack>
      <ScrollRestoration />
    </Flex>
  );
}

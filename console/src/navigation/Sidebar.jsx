import { Box, Divider, Stack, Text, UnstyledButton } from '@mantine/core';
import { signOut } from 'firebase/auth';
import { use } from 'react';
import {
  IoAirplaneOutline,
  IoChatbubbleOutline,
  IoFileTrayFullOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoPricetagOutline,
  IoSpeedometerOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';

import Brand from '../components/Brand';
import Chip from '../components/Chip';
import { ClientContext, StaffContext } from '../data/contexts';
import { PAGE_SIZE, queryRequestQueue, queryThreads } from '../data/queries';
import { useRecords } from '../data/useRecords';

function SidebarLink({ to, icon: Icon, label, count }) {
  return (
    <NavLink to={to} className="navigation-link">
      <Icon size={19} aria-hidden />
      <Box component="span" flex={1}>
        {label}
      </Box>
      {count > 0 && <Chip tone="accent" label={count > PAGE_SIZE ? `${PAGE_SIZE}+` : count} />}
    </NavLink>
  );
}

export default function Sidebar() {
  const { auth } = use(ClientContext);
  const staff = use(StaffContext);
  // These equal the first page of each list, so the counts and the pages share their listeners.
  const { data: requests } = useRecords(queryRequestQueue(), PAGE_SIZE + 1);
  const { data: threads } = useRecords(queryThreads(), PAGE_SIZE + 1);

  return (
    <Stack className="sidebar" gap="xs">
      <Box px={8} mb="md">
        <Brand />
      </Box>
      <Stack component="nav" aria-label="Main" gap={2} flex={1}>
        <SidebarLink to="/requests" icon={IoFileTrayFullOutline} label="Requests" count={requests.length} />
        <SidebarLink to="/flights" icon={IoAirplaneOutline} label="Flights" />
        <SidebarLink
          to="/inbox"
          icon={IoChatbubbleOutline}
          label="Inbox"
          count={threads.filter((thread) => thread.hasUnread).length}
        />
        <SidebarLink to="/accounts" icon={IoPeopleOutline} label="Accounts" />
        <SidebarLink to="/empty-legs" icon={IoPricetagOutline} label="Empty legs" />
        <SidebarLink to="/aircraft" icon={IoSpeedometerOutline} label="Aircraft" />
      </Stack>
      <Divider color="var(--color-divider)" />
      <Box px="sm">
        <Text fw={600} truncate>
          {staff.name}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {staff.email}
        </Text>
      </Box>
      <UnstyledButton className="navigation-link" onClick={() => signOut(auth)}>
        <IoLogOutOutline size={19} aria-hidden />
        Sign out
      </UnstyledButton>
    </Stack>
  );
}

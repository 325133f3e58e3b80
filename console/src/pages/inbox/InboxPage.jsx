import { Box, Center, Flex, Group, Text } from '@mantine/core';
import { IoChatbubbleOutline } from 'react-icons/io5';
import { NavLink, useParams } from 'react-router';

import Conversation from './Conversation';
import Chip from '../../components/Chip';
import InstantText from '../../components/InstantText';
import Page from '../../components/Page';
import Pager from '../../components/Pager';
import RecordPage from '../../components/RecordPage';
import { EmptyState, QueryResult } from '../../components/states';
import { queryThreads } from '../../data/queries';
import { usePagedRecords } from '../../data/useRecords';

function ThreadLink({ thread }) {
  return (
    <NavLink to={`/inbox/${thread.id}`} className="thread-link">
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <Text fw={600} truncate>
          {thread.clientName}
        </Text>
        {thread.hasUnread && <Chip tone="accent" label="Unread" />}
      </Group>
      <Text size="xs" c={thread.hasUnread ? undefined : 'dimmed'} truncate>
        {thread.lastAuthorRole === 'staff' && 'Operations: '}
        {thread.preview}
      </Text>
      <Text fz={12} c="dimmed" mt={2}>
        <InstantText instant={thread.lastMessageAt} />
      </Text>
    </NavLink>
  );
}

export default function InboxPage() {
  const { userId } = useParams();
  const page = usePagedRecords(queryThreads());
  return (
    <Page title="Inbox" subtitle="Every client conversation, unread first.">
      <Flex gap="md" h="calc(100vh - 124px)" mih={360}>
        <Box
          component="section"
          aria-label="Conversations"
          className="panel divided"
          w={320}
          style={{ overflowY: 'auto' }}
        >
          <QueryResult result={page} empty={<EmptyState text="To write first, open an account and choose Message." />}>
            {(threads) => threads.map((thread) => <ThreadLink key={thread.id} thread={thread} />)}
          </QueryResult>
          <Pager page={page} />
        </Box>
        <Box className="panel" flex={1}>
          {userId ? (
            <RecordPage path={`users/${userId}`}>
              {(account) => <Conversation key={account.id} account={account} />}
            </RecordPage>
          ) : (
            <Center h="100%">
              <EmptyState
                icon={IoChatbubbleOutline}
                title="Choose a conversation"
                text="Opening one shows the client that you have read it."
              />
            </Center>
          )}
        </Box>
      </Flex>
    </Page>
  );
}

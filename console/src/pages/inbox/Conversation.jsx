import { isStaffMessage } from '@aurelane/domain/message';
import { Button, Flex, Group, Stack } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import { use, useEffect } from 'react';
import { IoChatbubbleOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import MessageRow from './MessageRow';
import ReplyForm from './ReplyForm';
import { EmptyState, QueryResult } from '../../components/states';
import Summary from '../../components/Summary';
import { ClientContext } from '../../data/contexts';
import { callOperation } from '../../data/firebaseClient';
import { queryMessages } from '../../data/queries';
import { usePagedRecords } from '../../data/useRecords';
import { showFailure } from '../../utils/toasts';

/** A conversation in a background tab stays unread. */
function useReadReceipt(userId, messages) {
  const client = use(ClientContext);
  const isVisible = useDocumentVisibility() === 'visible';
  const latestUnreadId = messages.find((message) => !isStaffMessage(message) && message.readAt === null)?.id;

  useEffect(() => {
    if (latestUnreadId && isVisible) {
      callOperation(client, 'markClientMessagesRead', { userId }).catch(showFailure);
    }
  }, [client, isVisible, latestUnreadId, userId]);
}

export default function Conversation({ account }) {
  const page = usePagedRecords(queryMessages(account.id));
  useReadReceipt(account.id, page.data);

  return (
    <Stack className="divided" h="100%" gap={0}>
      <Group justify="space-between" px="md" py="sm" wrap="nowrap">
        <Summary title={account.name} detail={account.email} />
        <Button component={Link} to={`/accounts/${account.id}`} variant="default" size="xs" flex="none">
          Open account
        </Button>
      </Group>
      {/* A reversed column starts scrolled to its end, and stays there as messages arrive. */}
      <Flex
        role="log"
        aria-label="Messages"
        tabIndex={0}
        direction="column-reverse"
        flex={1}
        style={{ overflowY: 'auto' }}
      >
        <Stack p="md" gap="sm">
          {page.hasNextPage && (
            <Button variant="default" size="xs" mx="auto" onClick={page.showNextPage}>
              Earlier messages
            </Button>
          )}
          <QueryResult
            result={page}
            empty={<EmptyState icon={IoChatbubbleOutline} text="Write the first message below." />}
          >
            {(messages) => messages.toReversed().map((message) => <MessageRow key={message.id} message={message} />)}
          </QueryResult>
          {page.pageIndex > 0 && (
            <Button variant="default" size="xs" mx="auto" onClick={page.showPreviousPage}>
              Newer messages
            </Button>
          )}
        </Stack>
      </Flex>
      {account.status !== 'deleted' && <ReplyForm userId={account.id} onSent={page.showFirstPage} />}
    </Stack>
  );
}

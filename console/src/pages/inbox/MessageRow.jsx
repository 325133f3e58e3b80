import { formatByteCount } from '@aurelane/domain/media';
import { isStaffMessage } from '@aurelane/domain/message';
import { joinDetails } from '@aurelane/domain/text';
import { Stack, Text } from '@mantine/core';
import { Link } from 'react-router';

import FileButton from '../../components/FileButton';
import InstantText from '../../components/InstantText';
import Summary from '../../components/Summary';

function getReferencePath({ channelId: userId, reference: { type, recordId } }) {
  return {
    request: `/requests/${userId}/${recordId}`,
    flight: `/flights/${userId}/${recordId}`,
    cardUsage: `/accounts/${userId}?view=usage`,
    statement: `/accounts/${userId}?view=documents`,
  }[type];
}

export default function MessageRow({ message }) {
  const { body, attachment, reference } = message;
  const isStaff = isStaffMessage(message);
  return (
    <Stack gap={4} align={isStaff ? 'flex-end' : 'flex-start'} w="72%" ml={isStaff ? 'auto' : 0}>
      {reference && (
        <Link to={getReferencePath(message)} className="panel thread-link multiline">
          <Summary title={reference.title} detail={reference.subtitle} />
        </Link>
      )}
      {attachment && (
        <FileButton
          fileKey={message.attachmentKey}
          fileName={attachment.name}
          label={joinDetails(attachment.name, formatByteCount(attachment.byteCount))}
          size="md"
          radius={14}
          maw="100%"
        />
      )}
      {body && (
        <Text className="message-bubble multiline" mod={{ staff: isStaff }}>
          {body}
        </Text>
      )}
      <Text fz={12} c="dimmed">
        <InstantText prefix={isStaff && `${message.authorName},`} instant={message.sentAt} />
        {isStaff && message.readAt && ' · Read'}
      </Text>
    </Stack>
  );
}

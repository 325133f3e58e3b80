import { Button } from '@mantine/core';
import { Link } from 'react-router';

import AccountLink from '../../components/AccountLink';
import DetailList from '../../components/DetailList';
import Panel from '../../components/Panel';

export default function ClientPanel({ trip: { userId, clientName, notes } }) {
  return (
    <Panel
      title="Client"
      action={
        <Button component={Link} to={`/inbox/${userId}`} variant="default" size="xs">
          Message
        </Button>
      }
    >
      <DetailList details={{ Name: <AccountLink userId={userId} name={clientName} />, Notes: notes }} />
    </Panel>
  );
}

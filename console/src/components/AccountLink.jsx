import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

export default function AccountLink({ userId, name }) {
  return (
    <Anchor component={Link} to={`/accounts/${userId}`} fw={600}>
      {name}
    </Anchor>
  );
}

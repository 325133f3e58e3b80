import { calculateTripCardHours, listCardHourRows } from '@aurelane/domain/cardHours';
import { formatHours } from '@aurelane/domain/hours';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { hasAnyRole, MEMBER_ROLES } from '@aurelane/domain/roles';
import { Box, Button, Group, Text } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { queryActiveCard } from '../../data/queries';
import { useFirstRecord, useRecord } from '../../data/useRecords';
import { NumberField } from '../../forms/fields';
import { useCurrentTime } from '../../hooks/useCurrentTime';

function Proposal({ proposal, card, onApply }) {
  const { availableHours } = summarizeCard(card, useCurrentTime());
  return (
    <Group className="panel" style={{ gridColumn: '1 / -1' }} px="md" py="sm">
      <Box flex={1}>
        <Text
          fw={600}
        >{`Proposed: ${formatHours(proposal.totalHours)}. ${card.planName} has ${formatHours(availableHours)} available.`}</Text>
        {listCardHourRows(proposal, proposal.totalHours).map(({ label, hours }, rowIndex) => (
          <Text key={rowIndex} size="xs" c="dimmed">
            {label}: {formatHours(hours)}
          </Text>
        ))}
      </Box>
      {onApply && (
        <Button variant="default" size="xs" onClick={onApply}>
          Use proposal
        </Button>
      )}
    </Group>
  );
}

/** Follows the proposal for the member's plan until staff type a figure of their own. */
export default function CardHoursField({ prefix, userId, legs, shouldProposeHours }) {
  const name = `${prefix}cardHours`;
  const { setValue } = useFormContext();
  const { data: account } = useRecord(`users/${userId}`);
  const { data: card } = useFirstRecord(queryActiveCard(userId));
  const [isFollowingProposal, setIsFollowingProposal] = useState(shouldProposeHours);
  const flightMinutes = useWatch({ name: `${prefix}flightMinutes` });

  const isMember = account !== null && hasAnyRole(account.roles, MEMBER_ROLES);
  const hasSchedule = legs.every((leg, legIndex) => leg.departLocalTime && flightMinutes[legIndex]);
  const proposal = isMember && card && hasSchedule ? calculateTripCardHours(legs, flightMinutes, card.planTerms) : null;
  const proposedHours = proposal?.totalHours ?? null;

  useEffect(() => {
    if (isFollowingProposal) {
      setValue(name, proposedHours);
    }
  }, [isFollowingProposal, name, proposedHours, setValue]);

  if (!isMember) {
    return null;
  }
  return (
    <>
      <NumberField
        name={name}
        label="Card hours"
        description="Leave blank to invoice the price"
        decimalScale={2}
        onEdit={() => setIsFollowingProposal(false)}
      />
      {proposal && (
        <Proposal
          proposal={proposal}
          card={card}
          onApply={isFollowingProposal ? null : () => setIsFollowingProposal(true)}
        />
      )}
    </>
  );
}

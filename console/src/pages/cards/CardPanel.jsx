import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { Progress, Stack, Text } from '@mantine/core';

import Panel from '../../components/Panel';
import Summary from '../../components/Summary';
import { useCurrentTime } from '../../hooks/useCurrentTime';

export default function CardPanel({ card, action }) {
  const { balanceHours, availableHours, availableFraction, reservedFraction, isExpired } = summarizeCard(
    card,
    useCurrentTime(),
  );
  return (
    <Panel title="Jet card" action={action}>
      <Stack p="md" pt={0} gap={8}>
        <Text c="dimmed">
          <Text span fz={28} fw={800} lts={-0.8} c="gold">
            {formatHours(balanceHours)}
          </Text>{' '}
          of {formatHours(card.totalHours)}
        </Text>
        <Progress.Root aria-hidden>
          <Progress.Section value={availableFraction * 100} />
          <Progress.Section value={reservedFraction * 100} color="gold.8" />
        </Progress.Root>
        <Text size="xs" c="dimmed">
          {formatHours(availableHours)} available · {formatHours(card.reservedHours)} reserved
        </Text>
        <Summary
          title={card.planName}
          detail={`${isExpired ? 'Expired' : 'Expires'} ${formatFullDate(card.expiryDate)}`}
        />
      </Stack>
    </Panel>
  );
}

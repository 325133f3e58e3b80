import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatMinutes } from '@aurelane/domain/duration';
import { isLegFlown } from '@aurelane/domain/flight';
import { formatArrivalTime, formatDepartureTime, formatReplacedTimes } from '@aurelane/domain/legFormat';
import { formatNumber, joinDetails } from '@aurelane/domain/text';
import { Box, Divider, Group, Stack, Text } from '@mantine/core';
import { IoAirplane } from 'react-icons/io5';

import Panel from '../../components/Panel';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getToneColor } from '../../styles/theme';

function LegEndpoint({ airport, time, replacedTime, fbo, textAlign }) {
  return (
    <Box flex={1} miw={0} ta={textAlign}>
      <Text fz={28} fw={800} lts={-0.8} lh={1.15}>
        {airport.code}
      </Text>
      <Text size="xs" c="dimmed">
        {airport.name}
      </Text>
      <Text size="lg" fw={600}>
        {time}
      </Text>
      {replacedTime && (
        <Text size="xs" c="dimmed">
          Was {replacedTime}
        </Text>
      )}
      {fbo && (
        <>
          <Text size="xs" mt={8}>
            {fbo.name}
          </Text>
          <Text size="xs" c="dimmed" className="multiline">{`${fbo.address}\n${fbo.phone}`}</Text>
        </>
      )}
    </Box>
  );
}

function LegRow({ leg }) {
  const currentTime = useCurrentTime();
  const replacedTimes = formatReplacedTimes(leg);
  return (
    <Group align="flex-start" wrap="nowrap" px="md" pt="xs" pb="md">
      <LegEndpoint
        airport={leg.from}
        time={formatDepartureTime(leg)}
        replacedTime={replacedTimes.departure}
        fbo={leg.departureFbo}
      />
      <Stack w="28%" gap={2} ta="center" pt={4}>
        <Text fw={600}>{formatTripDate(leg.departLocalTime, currentTime)}</Text>
        <Divider
          variant="dashed"
          color="gold.8"
          label={<IoAirplane size={18} color={getToneColor('accent')} aria-hidden />}
        />
        <Text size="xs" c="dimmed">
          {joinDetails(leg.flightMinutes && formatMinutes(leg.flightMinutes), `${formatNumber(leg.distanceNm)} nm`)}
        </Text>
        {'actualMinutes' in leg && (
          <Text size="xs">{isLegFlown(leg) ? `Flown in ${formatMinutes(leg.actualMinutes)}` : 'Not flown'}</Text>
        )}
      </Stack>
      <LegEndpoint
        airport={leg.to}
        time={leg.arriveLocalTime && formatArrivalTime(leg)}
        replacedTime={replacedTimes.arrival}
        fbo={leg.arrivalFbo}
        textAlign="right"
      />
    </Group>
  );
}

export default function ItineraryPanel({ legs }) {
  return (
    <Panel title="Itinerary">
      <div className="divided">
        {legs.map((leg) => (
          <LegRow key={leg.departAt} leg={leg} />
        ))}
      </div>
    </Panel>
  );
}

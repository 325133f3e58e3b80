import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatMaskedId, ID_TYPE_LABELS } from '@aurelane/domain/passenger';
import { findReadinessIssue } from '@aurelane/domain/passengerReadiness';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { ActionIcon, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { IoEyeOffOutline, IoEyeOutline } from 'react-icons/io5';

import MissingNamesChip from './MissingNamesChip';
import Chip from '../../components/Chip';
import DataTable from '../../components/DataTable';
import FileButton from '../../components/FileButton';
import Panel from '../../components/Panel';
import { QueryResult } from '../../components/states';
import Summary from '../../components/Summary';
import { callOperation } from '../../data/firebaseClient';
import { queryManifest, queryScans } from '../../data/queries';
import { useRecords } from '../../data/useRecords';
import { useAction } from '../../hooks/useAction';

const NO_NAMES_STATE = (
  <Text c="dimmed" px="md" pb="md">
    Nobody is named. The client adds passengers in the app.
  </Text>
);

function PassengerId({ passenger }) {
  const { userId, id: passengerId, fullName, idType, idExpiry } = passenger;
  const [idNumber, setIdNumber] = useState(null);
  const { isPending, runAction: revealId } = useAction(async (client) => {
    setIdNumber((await callOperation(client, 'revealPassengerId', { userId, passengerId })).idNumber);
  });
  const label = idNumber ? `Hide the ID number of ${fullName}` : `Reveal the ID number of ${fullName} (logged)`;

  return (
    <Group gap="xs" wrap="nowrap" justify="space-between">
      <Summary
        title={idNumber ? `${ID_TYPE_LABELS[idType]} ${idNumber}` : formatMaskedId(passenger)}
        detail={`Expires ${formatFullDate(idExpiry)}`}
      />
      <ActionIcon
        variant="default"
        radius="xl"
        size={30}
        aria-label={label}
        title={label}
        loading={isPending}
        onClick={idNumber ? () => setIdNumber(null) : revealId}
      >
        {idNumber ? <IoEyeOffOutline /> : <IoEyeOutline />}
      </ActionIcon>
    </Group>
  );
}

function ScanButtons({ passenger }) {
  const { data: scans, error } = useRecords(queryScans(passenger));
  return (
    <Stack gap={4} align="flex-end">
      {error && <Chip tone="danger" label="Scans didn’t load" />}
      {scans.map((scan) => (
        <FileButton key={scan.id} fileKey={scan.fileKey} fileName={scan.title} label="Scan" />
      ))}
    </Stack>
  );
}

function ReadinessChip({ issue }) {
  return issue ? (
    <Chip label={issue.label} tone={issue.isAdvice ? 'accent' : 'danger'} />
  ) : (
    <Chip label="Ready" tone="success" />
  );
}

function PassengerTable({ trip }) {
  const columns = [
    {
      header: 'Passenger',
      renderCell: ({ fullName, dob, weightKg }) => (
        <Summary title={fullName} detail={joinDetails(formatFullDate(dob), `${weightKg} kg`)} />
      ),
    },
    { header: 'ID', renderCell: (passenger) => <PassengerId key={formatMaskedId(passenger)} passenger={passenger} /> },
    {
      header: 'Readiness',
      renderCell: (passenger) => <ReadinessChip issue={findReadinessIssue(passenger, trip.legs)} />,
    },
    { header: 'Scans', isAction: true, renderCell: (passenger) => <ScanButtons passenger={passenger} /> },
  ];
  return (
    <QueryResult result={useRecords(queryManifest(trip))} empty={NO_NAMES_STATE}>
      {(passengers) => (
        <DataTable
          columns={columns}
          rows={passengers.toSorted((first, second) => first.fullName.localeCompare(second.fullName))}
        />
      )}
    </QueryResult>
  );
}

/** `trip` is a request or a flight. */
export default function ManifestPanel({ trip }) {
  return (
    <Panel title={formatCount(trip.paxCount, 'passenger')} action={<MissingNamesChip trip={trip} />}>
      {trip.passengerIds.length > 0 ? <PassengerTable trip={trip} /> : NO_NAMES_STATE}
    </Panel>
  );
}

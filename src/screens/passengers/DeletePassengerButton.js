import { formatRoute } from '@aurelane/domain/legFormat';
import { getGivenName } from '@aurelane/domain/text';
import { useState } from 'react';

import Button from '../../components/Button';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import Sheet from '../../components/Sheet';
import { useQuery } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { createScansQuery, createUpcomingFlightsQuery, OPEN_REQUESTS_QUERY } from '../../stores/queries';
import { getErrorMessage } from '../../utils/errorMessages';
import { useToastAction } from '../common/useAction';
import { useCurrentTime } from '../common/useCurrentTime';
import { useQueuedRequests } from '../requestDetail/useQueuedRequests';

/** Finds the trip that the server would refuse the deletion for, so that the user learns it at once, also offline. */
function useOpenTrip(passengerId) {
  const currentTime = useCurrentTime();
  const trips = [
    ...useQuery(createUpcomingFlightsQuery(currentTime)).records.filter((flight) => flight.arriveAt > currentTime),
    ...useQuery(OPEN_REQUESTS_QUERY).records,
    ...useQueuedRequests().filter((request) => request.unsentMutation),
  ];
  return trips.find((trip) => trip.passengerIds.includes(passengerId));
}

export default function DeletePassengerButton({ passenger, onDeleted }) {
  const { fileStore, mutationQueue } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const openTrip = useOpenTrip(passenger.id);
  const scans = useQuery(createScansQuery(passenger.id)).records;
  const givenName = getGivenName(passenger.fullName);
  const closeSheet = () => setIsConfirming(false);

  const deletion = useToastAction(async () => {
    closeSheet();
    onDeleted();
    await mutationQueue.enqueueMutation('deletePassenger', { passengerId: passenger.id, fullName: passenger.fullName });
    await Promise.all(scans.map((scan) => fileStore.deleteDownload(scan.fileKey)));
  });

  return (
    <>
      <Button label="Delete passenger" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && openTrip && (
        <Sheet
          title={`${givenName} is on a trip`}
          message={getErrorMessage({
            reason: 'passenger-on-trip',
            details: { route: formatRoute(openTrip.legs), departLocalTime: openTrip.legs[0].departLocalTime },
          })}
          onClose={closeSheet}
        >
          <Button label="Keep passenger" variant="neutral" onPress={closeSheet} />
        </Sheet>
      )}
      {isConfirming && !openTrip && (
        <ConfirmationSheet
          title={`Delete ${givenName}?`}
          message="Their details and ID scans will be erased from your account."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deletion.runAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import { expandLeg } from '@aurelane/domain/leg';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { useMutations } from '../../context/mutationHooks';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** Returns a function that queues a valid request, in place of mutation `mutationId` if given, and opens its detail. */
export function useSubmitRequest(mutationId, allowLeaving) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { mutationQueue } = useSession();
  const editedMutation = useMutations('submitFlightRequest').find(({ id }) => id === mutationId);

  return async function submitRequest(values) {
    const isIdTaken = editedMutation?.refusal?.reason === 'request-already-submitted';
    const requestId = isIdTaken ? createId() : values.requestId;
    // Expanded legs let the queued request be shown before the server has stored it.
    await mutationQueue.replaceMutation(mutationId, 'submitFlightRequest', {
      ...values,
      requestId,
      legs: values.legs.map(expandLeg),
    });

    allowLeaving();
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({ index: 1, routes: [routes[0], { name: 'RequestDetail', params: { requestId } }] }),
    );
  };
}

import { useNavigation } from '@react-navigation/native';

import { useOpenTab } from './useOpenTab';

/** Returns `openRecord(recordType, recordId)`, for notifications and the cards in messages. */
export function useOpenRecord() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openersByType = {
    request: (requestId) => navigation.navigate('RequestDetail', { requestId }),
    flight: (flightId) => navigation.navigate('FlightDetail', { flightId }),
    statement: (statementId) => navigation.navigate('StatementDetail', { statementId }),
    emptyLeg: (emptyLegId) => navigation.navigate('EmptyLeg', { emptyLegId }),
    jetCard: () => openTab('JetCard'),
    cardUsage: (entryId) => openTab('JetCard', { entryId }),
    message: () => openTab('Messages'),
  };
  return (recordType, recordId) => openersByType[recordType]?.(recordId);
}

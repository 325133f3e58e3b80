import { DEFAULT_PREFERENCE_FIELDS, convertTemperature } from '@aurelane/domain/preferenceSheet';

import PreferenceForm from './PreferenceForm';
import PreferenceVersions from './PreferenceVersions';
import { useMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { createPreferenceSheetsQuery } from '../../stores/queries';
import FallbackScreen from '../common/FallbackScreen';

function buildDefaultFields({ usesUsUnits }) {
  return {
    ...DEFAULT_PREFERENCE_FIELDS,
    cabinTemperature: convertTemperature(DEFAULT_PREFERENCE_FIELDS.cabinTemperature, usesUsUnits ? 'F' : 'C'),
  };
}

export default function PreferenceSheetScreen({ route }) {
  const { aircraftId } = route.params;
  const { createId, deviceInfo } = useServices();
  const { mutationQueue } = useSession();
  const result = useQuery(createPreferenceSheetsQuery(aircraftId));
  const pendingSaves = useMutations('savePreferenceSheet').filter(
    ({ input }) => input.aircraftId === aircraftId && !result.records.some(({ id }) => id === input.sheetId),
  );
  const latestFields = pendingSaves.at(-1)?.input.fields ?? result.records[0]?.fields;

  if (!latestFields && result.status !== 'ready') {
    return <FallbackScreen title="Preference Sheet" result={result} />;
  }

  function saveFields(fields) {
    const refusedSaveId = pendingSaves.at(-1)?.status === 'refused' ? pendingSaves.at(-1).id : null;
    return mutationQueue.replaceMutation(refusedSaveId, 'savePreferenceSheet', {
      sheetId: createId(),
      aircraftId,
      fields,
    });
  }

  return (
    <PreferenceForm savedFields={latestFields ?? buildDefaultFields(deviceInfo)} onSave={saveFields}>
      <PreferenceVersions result={result} unsentSaves={pendingSaves.filter(({ status }) => status !== 'sent')} />
    </PreferenceForm>
  );
}

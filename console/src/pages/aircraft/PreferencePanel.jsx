import { getAirport } from '@aurelane/domain/airports';
import { formatTemperature, PET_POLICY_LABELS } from '@aurelane/domain/preferenceSheet';
import { IoOptionsOutline } from 'react-icons/io5';

import DetailList from '../../components/DetailList';
import InstantText from '../../components/InstantText';
import Panel from '../../components/Panel';
import { EmptyState, QueryResult } from '../../components/states';
import { queryPreferenceSheets } from '../../data/queries';
import { useFirstRecord } from '../../data/useRecords';

function PreferenceList({ sheet: { fields, version, updatedAt } }) {
  const details = {
    Catering: fields.catering,
    'Cabin temperature': formatTemperature(fields.cabinTemperature),
    'Preferred FBOs': fields.preferredFbos.map((fbo) => `${getAirport(fbo.airportIdent).code}: ${fbo.name}`).join('\n'),
    Pets: PET_POLICY_LABELS[fields.petPolicy],
    Notes: fields.notes,
    [`Version ${version}`]: <InstantText instant={updatedAt} />,
  };
  return <DetailList details={details} />;
}

export default function PreferencePanel({ aircraft }) {
  return (
    <Panel title="Owner’s preferences">
      <QueryResult
        result={useFirstRecord(queryPreferenceSheets(aircraft))}
        empty={<EmptyState icon={IoOptionsOutline} text="The owner fills in this sheet in the app." />}
      >
        {(sheet) => <PreferenceList sheet={sheet} />}
      </QueryResult>
    </Panel>
  );
}

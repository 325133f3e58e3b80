import { formatPastInstant } from '@aurelane/domain/dateFormat';
import { formatTemperature, PET_POLICY_LABELS } from '@aurelane/domain/preferenceSheet';
import { useState } from 'react';

import { getAirportName } from './PreferredFboFields';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import MutationChip from '../common/MutationChip';
import { useCurrentTime } from '../common/useCurrentTime';

function VersionSheet({ sheet: { version, fields }, onClose }) {
  const fbos = fields.preferredFbos.map(({ airportIdent, name }) => `${name}, ${getAirportName(airportIdent)}`);
  return (
    <Sheet title={`Version ${version}`} onClose={onClose}>
      <RowGroup>
        <ListRow icon="restaurant-outline" title="Catering" subtitle={fields.catering || 'None'} />
        <ListRow
          icon="thermometer-outline"
          title="Cabin temperature"
          subtitle={formatTemperature(fields.cabinTemperature)}
        />
        <ListRow icon="paw-outline" title="Pets" subtitle={PET_POLICY_LABELS[fields.petPolicy]} />
        <ListRow icon="location-outline" title="Preferred FBOs" subtitle={fbos.join('\n') || 'None'} />
        <ListRow icon="create-outline" title="Notes" subtitle={fields.notes || 'None'} />
      </RowGroup>
    </Sheet>
  );
}

export default function PreferenceVersions({ result, unsentSaves }) {
  const currentTime = useCurrentTime();
  const [openSheet, setOpenSheet] = useState(null);
  if (result.records.length + unsentSaves.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Versions" actionLabel="Show earlier" onAction={result.hasMore && result.loadNextPage} />
      <RowGroup>
        {unsentSaves.map(({ id, status }) => (
          <ListRow key={id} title="New version" badge={<MutationChip status={status} />} />
        ))}
        {result.records.map((sheet) => (
          <ListRow
            key={sheet.id}
            title={`Version ${sheet.version}`}
            subtitle={`Saved ${formatPastInstant(sheet.updatedAt, currentTime)}`}
            onPress={() => setOpenSheet(sheet)}
          />
        ))}
      </RowGroup>
      {openSheet && <VersionSheet sheet={openSheet} onClose={() => setOpenSheet(null)} />}
    </>
  );
}

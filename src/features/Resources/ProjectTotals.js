import { useMemo } from 'react';
import { resourcesOf } from '../../../domain/resources.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useRecords from '../../hooks/useRecords.js';
import TotalsCard from './TotalsCard.js';

const ProjectTotals = () => {
  const stations = useRecords('stations');
  const lamps = useRecords('lamps');
  const resources = useMemo(
    () => resourcesOf(stations.rows, lamps.rows),
    [lamps.rows, stations.rows],
  );

  return (
    <WhenLoaded lists={[stations, lamps]}>
      {lamps.rows.length === 0 ? (
        <EmptyState
          icon="ceiling-light-outline"
          title="No lamps yet"
          message="Totals appear as lamps are added to this project’s rooms."
        />
      ) : (
        <List
          header={<TotalsCard isGrandTotal totals={resources.total} />}
          rows={resources.stations}
          renderRow={totals => <TotalsCard totals={totals} />}
        />
      )}
    </WhenLoaded>
  );
};

export default ProjectTotals;

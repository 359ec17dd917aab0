import { useMemo } from 'react';
import { findPoints } from '../../../domain/pointList.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import NoMatches from '../../controls/NoMatches.js';
import SearchBox from '../../controls/SearchBox.js';
import useSearch from '../../hooks/useSearch.js';
import PointRow from './PointRow.js';

const PointList = ({ points, onOpen }) => {
  const search = useSearch();
  const found = useMemo(
    () => findPoints(points, search.query),
    [points, search.query],
  );

  if (points.length === 0) {
    return (
      <EmptyState
        icon="post-lamp"
        title="No points yet"
        message="Stand by the first pole and tap “+ Point”."
      />
    );
  }
  return (
    <>
      <SearchBox label="Pole number or address" search={search} />
      <List
        key={search.query}
        rows={found}
        empty={<NoMatches query={search.query} />}
        renderRow={point => (
          <PointRow point={point} onPress={() => onOpen(point)} />
        )}
      />
    </>
  );
};

export default PointList;

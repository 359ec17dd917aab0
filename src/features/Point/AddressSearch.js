import { useEffect, useState } from 'react';
import { searchAddresses } from '../../api/addresses.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import NoMatches from '../../controls/NoMatches.js';
import Row from '../../controls/Row.js';
import SearchBox from '../../controls/SearchBox.js';
import Sheet from '../../controls/Sheet.js';
import Waiting from '../../controls/Waiting.js';
import useSearch from '../../hooks/useSearch.js';
import useServices from '../../hooks/useServices.js';

const SEARCH_EVERY_MS = 600;
const SHEET_ROWS = 9;

const useMatches = (query, near) => {
  const { firebase } = useServices();
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    let isLatest = true;
    searchAddresses(firebase, query, near).then(
      matches => isLatest && setAnswer({ query, matches }),
      problem => isLatest && setAnswer({ problem }),
    );
    return () => {
      isLatest = false;
    };
  }, [firebase, near, query]);

  return answer;
};

const Matches = ({ query, near, onPick }) => {
  const answer = useMatches(query, near);

  if (!answer) {
    return <Waiting />;
  }
  if (answer.problem) {
    return (
      <EmptyState
        icon="alert-outline"
        title="Couldn’t search"
        message={`${answer.problem.message} You can use GPS or the map, and type the address.`}
      />
    );
  }
  return (
    <List
      rows={answer.matches.map(match => ({ ...match, id: match.address }))}
      empty={<NoMatches query={answer.query} />}
      renderRow={match => (
        <Row
          icon="map-marker"
          title={match.address}
          onPress={() => onPick(match)}
        />
      )}
    />
  );
};

const AddressSearch = ({ near, onPick, onClose }) => {
  const search = useSearch(SEARCH_EVERY_MS);
  const [nearAtOpening] = useState(near);

  const pick = match => {
    onClose();
    onPick(match);
  };

  return (
    <Sheet title="Find address" rowCount={SHEET_ROWS} onClose={onClose}>
      <SearchBox autoFocus label="Number and street" search={search} />
      {search.query !== '' && (
        <Matches query={search.query} near={nearAtOpening} onPick={pick} />
      )}
    </Sheet>
  );
};

export default AddressSearch;

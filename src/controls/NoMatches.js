import EmptyState from './EmptyState.js';

const NoMatches = ({ query }) => (
  <EmptyState
    icon="magnify"
    title="No matches"
    message={`Nothing matches “${query}”. Try fewer letters.`}
  />
);

export default NoMatches;

import { KINDS } from '../../domain/records/kinds.js';
import EmptyState from './EmptyState.js';
import WhenLoaded from './WhenLoaded.js';

/** Shows what is in a `subject` from `useRecord`, unless someone has deleted it. */
const WhenKept = ({ subject, lists, children }) => (
  <WhenLoaded lists={[subject, ...lists]}>
    {subject.record ? (
      children
    ) : (
      <EmptyState
        icon="delete-outline"
        title={`This ${KINDS[subject.kind].noun} has been deleted`}
        message="Go back to carry on."
      />
    )}
  </WhenLoaded>
);

export default WhenKept;

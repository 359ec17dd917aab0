import EmptyState from './EmptyState.js';

const NoAccess = () => (
  <EmptyState
    icon="lock-outline"
    title="No access"
    message="If you should be able to open this, ask your lead."
  />
);

export default NoAccess;

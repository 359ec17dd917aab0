import Waiting from './Waiting.js';

/** Holds its children back, so that a list never loaded cannot pose as empty. */
const WhenLoaded = ({ lists, children }) => {
  if (lists.every(list => list.loaded)) {
    return children;
  }
  const failed = lists.filter(list => list.problem);
  return (
    <Waiting
      problem={failed[0]?.problem}
      onRetry={() => failed.forEach(list => list.retry())}
    />
  );
};

export default WhenLoaded;

import Button from '../../controls/Button.js';
import ProgressBar from '../../controls/ProgressBar.js';
import Text from '../../controls/Text.js';
import useAsk from '../../hooks/useAsk.js';
import useOnline from '../../hooks/useOnline.js';
import useWorkspace from '../../hooks/useWorkspace.js';

const REMOVE = {
  title: 'Remove this photo?',
  message: 'It has not been sent, so it will be gone from Lampwalk for good.',
  choices: [{ label: 'Remove photo', kind: 'danger' }],
};

/** How far a queued photo has got, and what can be done about it. */
const UploadStatus = ({ photo }) => {
  const { uploads } = useWorkspace();
  const online = useOnline();
  const ask = useAsk();
  const { id, state } = photo;

  const remove = async () => {
    if (photo.hopeless || (await ask(REMOVE))) {
      uploads.remove(id);
    }
  };

  if (state === 'uploading') {
    return (
      <>
        <Text kind="label">Sending {Math.round(photo.progress * 100)}%</Text>
        <ProgressBar label="Upload" fraction={photo.progress} />
        <Button
          label="Cancel"
          aria-label="Cancel upload"
          onPress={() => uploads.cancel(id)}
        />
      </>
    );
  }
  return (
    <>
      {state === 'failed' ? (
        <>
          <Text role="alert" kind="label" color="danger">
            Failed. {photo.reason}
          </Text>
          {!photo.hopeless && (
            <Button
              label="Retry"
              icon="refresh"
              disabled={!online}
              onPress={() => uploads.retry(id)}
            />
          )}
        </>
      ) : (
        <Text kind="label">{online ? 'Waiting' : 'Waiting for a signal'}</Text>
      )}
      <Button kind="danger" label="Remove" onPress={remove} />
    </>
  );
};

export default UploadStatus;

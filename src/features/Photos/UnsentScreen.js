import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import Screen from '../../controls/Screen.js';
import useOnline from '../../hooks/useOnline.js';
import useUnsentPhotos from '../../hooks/useUnsentPhotos.js';
import useWorkspace from '../../hooks/useWorkspace.js';
import UnsentRow from './UnsentRow.js';

const UnsentScreen = () => {
  const { uploads } = useWorkspace();
  const online = useOnline();
  const photos = useUnsentPhotos();

  const footer = photos.some(
    ({ state, hopeless }) => state === 'failed' && !hopeless,
  ) && (
    <Button
      kind="main"
      label="Retry all"
      icon="refresh"
      disabled={!online}
      onPress={uploads.retryAll}
    />
  );

  return (
    <Screen title="Unsent photos" footer={footer}>
      <List
        rows={photos}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title="All photos sent"
            message="Nothing is waiting on this phone."
          />
        }
        renderRow={photo => <UnsentRow photo={photo} />}
      />
    </Screen>
  );
};

export default UnsentScreen;

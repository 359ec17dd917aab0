import { useEffect, useState } from 'react';
import { onlySoManyFit } from '../../../domain/gallery.js';
import { PHOTOS_PER_ROOM } from '../../../domain/records/photos.js';
import EmptyState from '../../controls/EmptyState.js';
import Notice from '../../controls/Notice.js';
import Screen from '../../controls/Screen.js';
import Scroll from '../../controls/Scroll.js';
import Text from '../../controls/Text.js';
import WhenKept from '../../controls/WhenKept.js';
import useRecord from '../../hooks/useRecord.js';
import useServices from '../../hooks/useServices.js';
import useWorkspace from '../../hooks/useWorkspace.js';
import PhotoButtons from './PhotoButtons.js';
import PhotoGrid from './PhotoGrid.js';
import useGallery from './useGallery.js';

const NOTICE_MS = 10_000;

const GalleryScreen = ({ route }) => {
  const holder = { roomId: route.params.id };
  const { files } = useServices();
  const { uploads } = useWorkspace();
  const room = useRecord('rooms', holder.roomId);
  const { list, place, tiles, counter, freeSlots } = useGallery(holder);
  const [overflow, setOverflow] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setOverflow(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [overflow]);

  const add = async pictures => {
    setOverflow(pictures.length > freeSlots ? onlySoManyFit(freeSlots) : null);
    await uploads.add(
      { ...place, name: room.record.name },
      pictures.slice(0, freeSlots),
    );
    await Promise.all(
      pictures.slice(freeSlots).map(({ uri }) => files.discard(uri)),
    );
  };

  const footer = room.record && list.loaded && (
    <>
      {overflow && <Notice tone="warning" message={overflow} />}
      <PhotoButtons
        isMain
        limit={PHOTOS_PER_ROOM}
        disabled={freeSlots === 0}
        onPictures={add}
      />
    </>
  );

  return (
    <Screen
      title="Gallery"
      subtitle={room.record?.name}
      figure={list.loaded && counter}
      footer={footer}
    >
      <WhenKept subject={room} lists={[list]}>
        {tiles.length === 0 ? (
          <EmptyState
            icon="camera-outline"
            title="No photos yet"
            message={`Add up to ${PHOTOS_PER_ROOM}. With no signal they wait on this phone, and go later.`}
          />
        ) : (
          <Scroll>
            <PhotoGrid tiles={tiles} holder={holder} />
            <Text kind="detail" color="muted">
              {freeSlots === 0 && 'The room is full. '}Hold a photo to delete
              it.
            </Text>
          </Scroll>
        )}
      </WhenKept>
    </Screen>
  );
};

export default GalleryScreen;

import { useEffect, useState } from 'react';
import useOnline from '../../hooks/useOnline.js';
import useServices from '../../hooks/useServices.js';

const TRY_AGAIN_MS = 15_000;

/**
 * Where a tile's picture is: in a file on this phone, or behind a link from the
 * MediaStore. One that `failed` to load is tried again while there is a connection.
 */
const usePhotoUri = ({ queued, record }, isThumbnail) => {
  const { files, mediaStore } = useServices();
  const online = useOnline();
  const [links, setLinks] = useState(null);
  const [failedSource, setFailedSource] = useState(null);

  const key = record?.storageKey;
  const localUri =
    queued && (queued.path ? files.uriOf(queued.path) : queued.picture.uri);
  const source = localUri ?? key;
  const failed = failedSource === source;

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    if (!failed) {
      mediaStore.url(key).then(
        found => setLinks({ key, ...found }),
        () => setFailedSource(key),
      );
    }
    const timer =
      failed && online && setTimeout(() => setFailedSource(null), TRY_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [failed, key, mediaStore, online]);

  const link =
    key && links?.key === key
      ? links[isThumbnail ? 'thumbnailUrl' : 'url']
      : null;
  return {
    uri: localUri ?? link,
    failed,
    onError: () => setFailedSource(source),
  };
};

export default usePhotoUri;

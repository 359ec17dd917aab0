import { useSelector } from 'react-redux';
import { galleryOf } from '../../../domain/gallery.js';
import useProject from '../../hooks/useProject.js';
import useRecords from '../../hooks/useRecords.js';

/** The photos of `{ roomId }` or `{ pointId }`, and the `list` that they come from. */
const useGallery = holder => {
  const place = { projectId: useProject().id, ...holder };
  const list = useRecords('photos');
  const uploads = useSelector(state => state.uploads);

  return { list, place, ...galleryOf({ place, records: list.rows, uploads }) };
};

export default useGallery;

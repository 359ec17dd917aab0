import { useSelector } from 'react-redux';

const useUnsentPhotos = () => useSelector(state => state.uploads.photos);

export default useUnsentPhotos;

import { useSelector } from 'react-redux';

const useOnline = () => useSelector(state => state.connection.online);

export default useOnline;

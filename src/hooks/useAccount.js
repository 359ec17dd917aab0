import { useSelector } from 'react-redux';
import { barrierFor } from '../../domain/people.js';

const useAccount = () => {
  const { user, standing } = useSelector(state => state.account);
  return {
    user,
    ...standing,
    isKnown: standing !== null,
    barrier: standing && barrierFor(standing),
    isLead: standing?.person?.role === 'lead',
  };
};

export default useAccount;

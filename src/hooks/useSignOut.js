import { signOut } from '../api/account.js';
import useAsk from './useAsk.js';
import useServices from './useServices.js';

const useSignOut = () => {
  const { firebase } = useServices();
  const ask = useAsk();

  return async () => {
    const confirmed = await ask({
      title: 'Sign out?',
      message: 'You will need a connection to sign in again.',
      choices: [{ label: 'Sign out', kind: 'danger' }],
    });
    if (confirmed) {
      await signOut(firebase);
    }
  };
};

export default useSignOut;

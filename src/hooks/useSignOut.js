import { counted } from '../../domain/wording.js';
import { signOut } from '../api/account.js';
import useAsk from './useAsk.js';
import useServices from './useServices.js';
import useUnsentPhotos from './useUnsentPhotos.js';

const useSignOut = () => {
  const { firebase } = useServices();
  const ask = useAsk();
  const unsent = useUnsentPhotos().length;

  return async () => {
    const confirmed = await ask({
      title: 'Sign out?',
      message:
        unsent > 0
          ? `${counted(unsent, 'unsent photo')} will wait on this phone until you sign in here again.`
          : 'You will need a connection to sign in again.',
      choices: [{ label: 'Sign out', kind: 'danger' }],
    });
    if (confirmed) {
      await signOut(firebase);
    }
  };
};

export default useSignOut;

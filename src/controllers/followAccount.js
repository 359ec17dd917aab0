import { watchSignedInUser, watchStanding } from '../api/account.js';

/**
 * Reports `{ user, standing }` now and on each change. It starts from the copy
 * on the phone, since on a poor signal the sign-in service takes up to a minute
 * to say who is signed in.
 */
export const followAccount = ({ firebase, shelf, onAccount, onError }) => {
  let stopUser, stopStanding;
  let stopped = false;

  const start = saved => {
    let account = saved;
    const report = next => {
      account = next;
      onAccount(account);
      shelf.write({ account }).catch(onError);
    };

    if (saved?.user) {
      onAccount(saved);
    }
    stopUser = watchSignedInUser(firebase, user => {
      stopStanding?.();
      const isSamePerson = user && user.id === account?.user?.id;
      report({ user, standing: isSamePerson ? account.standing : null });
      if (user) {
        const onStanding = standing => report({ user, standing });
        stopStanding = watchStanding(firebase, user.id, onStanding, onError);
      }
    });
  };

  shelf
    .read('account')
    .catch(onError)
    .then(saved => stopped || start(saved));

  return () => {
    stopped = true;
    stopUser?.();
    stopStanding?.();
  };
};

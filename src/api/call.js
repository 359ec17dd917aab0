import { httpsCallable } from 'firebase/functions';
import { TIMEOUT_MS, answerTo } from './problems.js';

const renewTokenIfDue = async auth => {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
};

export const call = async (
  { auth, functions },
  name,
  input,
  timeout = TIMEOUT_MS,
) => {
  // If its own renewal fails, the Functions SDK calls without a token, and a
  // hiccup would come back as "No access".
  await answerTo(renewTokenIfDue(auth));
  const request = httpsCallable(functions, name, { timeout })(input);
  return (await answerTo(request, timeout)).data;
};

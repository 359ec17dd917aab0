import { httpsCallable } from 'firebase/functions';
import { TIMEOUT_MS, answerTo } from './problems.js';

export const call = async (
  { functions },
  name,
  input,
  timeout = TIMEOUT_MS,
) => {
  const request = httpsCallable(functions, name, { timeout })(input);
  return (await answerTo(request, timeout)).data;
};

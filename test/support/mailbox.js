import { PROJECT_ID, localUrl } from '../../dev/local.js';

/** The unused password links that the Auth emulator has "sent" to an address. */
export const passwordMailsTo = async email => {
  const response = await fetch(
    `${localUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.filter(mail => mail.email === email);
};

import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * On a phone Firestore cannot tell that the connection is back, and would sit
 * out a pause of up to a minute before its listeners resume.
 */
export const tellConnection = ({ db }, online) =>
  online ? enableNetwork(db) : disableNetwork(db);

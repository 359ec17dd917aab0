import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { tellConnection } from '../api/network.js';
import { followAccount } from '../controllers/followAccount.js';
import useServices from '../hooks/useServices.js';
import { accountChanged } from '../store/account.js';
import { connectionChanged } from '../store/connection.js';
import { createStore } from '../store/createStore.js';

/** The store, kept in step with the connection and with who is signed in. */
const StoreProvider = ({ children }) => {
  const { firebase, shelf, connection, crashReporter } = useServices();
  const [store] = useState(createStore);

  useEffect(
    () =>
      connection.subscribe(online => {
        store.dispatch(connectionChanged(online));
        tellConnection(firebase, online).catch(crashReporter.report);
      }),
    [connection, crashReporter, firebase, store],
  );

  useEffect(
    () =>
      followAccount({
        firebase,
        shelf,
        onAccount: account => store.dispatch(accountChanged(account)),
        onError: crashReporter.report,
      }),
    [crashReporter, firebase, shelf, store],
  );

  return <Provider store={store}>{children}</Provider>;
};

export default StoreProvider;

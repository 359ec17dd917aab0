import Page from '../controls/Page.js';
import BarrierScreen from '../features/SignIn/BarrierScreen.js';
import SignInScreen from '../features/SignIn/SignInScreen.js';
import useAccount from '../hooks/useAccount.js';
import useWorkspace from '../hooks/useWorkspace.js';
import AppNavigator from './AppNavigator.js';
import usePendingLink from './usePendingLink.js';

/** Lets only an active person of an active organisation into the app. */
const AccountGate = () => {
  const { user, isKnown, barrier } = useAccount();
  const workspace = useWorkspace();
  const link = usePendingLink();

  if (user === null) {
    return <SignInScreen />;
  }
  if (!workspace) {
    return <Page />;
  }
  return isKnown && !barrier ? <AppNavigator link={link} /> : <BarrierScreen />;
};

export default AccountGate;

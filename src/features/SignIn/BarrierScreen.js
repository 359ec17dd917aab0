import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import OfflineBanner from '../../controls/OfflineBanner.js';
import Page from '../../controls/Page.js';
import Text from '../../controls/Text.js';
import Waiting from '../../controls/Waiting.js';
import useAccount from '../../hooks/useAccount.js';
import useSignOut from '../../hooks/useSignOut.js';
import Nameplate from './Nameplate.js';

const EXPLANATIONS = {
  'no-organisation': {
    icon: 'domain-off',
    title: 'No organisation',
    message:
      'Ask your lead to invite you. Then set a password from the e-mail, and sign in with that.',
  },
  deactivated: {
    icon: 'account-off-outline',
    title: 'Account deactivated',
    message:
      'Ask a lead of your organisation to reactivate it. This screen then clears by itself.',
  },
  suspended: {
    icon: 'pause-octagon-outline',
    title: 'Organisation suspended',
    message:
      'Its data is kept. This screen clears by itself once the organisation is active again.',
  },
};

/** For someone who is signed in but may not work, or while that is being found out. */
const BarrierScreen = () => {
  const { user, barrier } = useAccount();
  const signOut = useSignOut();

  const footer = (
    <>
      <Text kind="detail" color="muted">
        Signed in as {user.email}
      </Text>
      <Button label="Sign out" icon="logout" onPress={signOut} />
    </>
  );

  return (
    <Page plate={<Nameplate />} footer={footer}>
      <OfflineBanner />
      {barrier ? <EmptyState {...EXPLANATIONS[barrier]} /> : <Waiting />}
    </Page>
  );
};

export default BarrierScreen;

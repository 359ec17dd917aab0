import { capitalised, dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import Icon from '../../controls/Icon.js';
import Row from '../../controls/Row.js';
import Screen from '../../controls/Screen.js';
import Scroll from '../../controls/Scroll.js';
import Section from '../../controls/Section.js';
import useAccount from '../../hooks/useAccount.js';
import useServices from '../../hooks/useServices.js';
import useSignOut from '../../hooks/useSignOut.js';

const SettingsScreen = ({ navigation }) => {
  const { user, person, organisation, isLead } = useAccount();
  const { appVersion } = useServices();
  const signOut = useSignOut();

  return (
    <Screen
      title="Settings"
      footer={<Button label="Sign out" icon="logout" onPress={signOut} />}
    >
      <Scroll>
        <Section title="Account">
          <Row
            icon="account-hard-hat"
            title={person.displayName}
            details={[
              user.email,
              dotted(capitalised(person.role), organisation.name),
            ]}
          />
          {isLead && (
            <Row
              icon="account-group"
              title="Team"
              details={['Invite people and set their roles']}
              trailing={<Icon name="chevron-right" />}
              onPress={() => navigation.navigate('Team')}
            />
          )}
        </Section>
        <Section title="App">
          <Row
            icon="post-lamp"
            title="Lampwalk"
            details={[`Version ${appVersion}`]}
          />
        </Section>
      </Scroll>
    </Screen>
  );
};

export default SettingsScreen;

import { sortNaturally } from '../../../domain/text.js';
import Button from '../../controls/Button.js';
import List from '../../controls/List.js';
import Screen from '../../controls/Screen.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useAccount from '../../hooks/useAccount.js';
import PersonRow from './PersonRow.js';
import useTeam from './useTeam.js';

const TeamScreen = ({ navigation }) => {
  const { organisation, isLead } = useAccount();
  const team = useTeam();

  const footer = isLead && (
    <Button
      kind="main"
      label="Invite"
      icon="account-plus"
      onPress={() => navigation.navigate('Invite')}
    />
  );

  return (
    <Screen title="Team" subtitle={organisation.name} footer={footer}>
      <WhenLoaded lists={[team]}>
        <List
          rows={sortNaturally(team.rows, person => person.displayName)}
          renderRow={person => (
            <PersonRow
              person={person}
              onPress={() =>
                navigation.navigate('Teammate', { userId: person.id })
              }
            />
          )}
        />
      </WhenLoaded>
    </Screen>
  );
};

export default TeamScreen;

import Button from '../../controls/Button.js';
import Notice from '../../controls/Notice.js';
import Screen from '../../controls/Screen.js';
import Scroll from '../../controls/Scroll.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useOnline from '../../hooks/useOnline.js';
import PersonRow from './PersonRow.js';
import useTeam from './useTeam.js';
import useTeammateActions from './useTeammateActions.js';

const Teammate = ({ person }) => {
  const actions = useTeammateActions(person);
  const disabled = !useOnline() || actions.busy;
  const otherRole = person.role === 'lead' ? 'worker' : 'lead';

  return (
    <Scroll>
      <PersonRow person={person} />
      {actions.problem && <Notice message={actions.problem.message} />}
      <Button
        label={`Make a ${otherRole}`}
        icon="swap-vertical"
        disabled={disabled}
        onPress={() => actions.setRole(otherRole)}
      />
      <Button
        label="Send password e-mail"
        icon="email-outline"
        disabled={disabled}
        onPress={actions.mailPasswordLink}
      />
      {person.active ? (
        <Button
          kind="danger"
          label="Deactivate"
          icon="account-off"
          disabled={disabled}
          onPress={actions.deactivate}
        />
      ) : (
        <Button
          label="Reactivate"
          icon="account-check"
          disabled={disabled}
          onPress={actions.reactivate}
        />
      )}
    </Scroll>
  );
};

const TeammateScreen = ({ route }) => {
  const team = useTeam();
  const person = team.rows.find(({ id }) => id === route.params.userId);

  return (
    <Screen title="Teammate">
      <WhenLoaded lists={[team]}>
        <Teammate person={person} />
      </WhenLoaded>
    </Screen>
  );
};

export default TeammateScreen;

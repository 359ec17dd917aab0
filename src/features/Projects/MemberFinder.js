import { useFormContext } from 'react-hook-form';
import { emailField } from '../../../domain/fields.js';
import { Problem } from '../../../domain/Problem.js';
import { validate } from '../../../domain/validate.js';
import { findTeammate } from '../../api/team.js';
import Button from '../../controls/Button.js';
import { EMAIL_INPUT } from '../../controls/form/emailInput.js';
import TextField from '../../controls/form/TextField.js';
import Notice from '../../controls/Notice.js';
import useAction from '../../hooks/useAction.js';
import useOnline from '../../hooks/useOnline.js';
import useServices from '../../hooks/useServices.js';

const MemberFinder = () => {
  const { firebase } = useServices();
  const online = useOnline();
  const form = useFormContext();
  const { run, busy, problem } = useAction();

  const add = () =>
    run(async () => {
      form.clearErrors('memberEmail');
      const email = validate(emailField, form.getValues('memberEmail'));
      const person = await findTeammate(firebase, email);
      const members = form.getValues('members');
      if (members.some(({ userId }) => userId === person.userId)) {
        throw new Problem(
          'already-exists',
          `${person.displayName} is already a member.`,
        );
      }
      form.setValue('members', [...members, { ...person, role: 'worker' }]);
      form.setValue('memberEmail', null);
    });

  return (
    <>
      <TextField
        name="memberEmail"
        label="Add a member by e-mail"
        {...EMAIL_INPUT}
        enterKeyHint="done"
        onSubmitEditing={add}
      />
      {problem && <Notice message={problem.message} />}
      <Button
        label="Add member"
        icon="account-plus"
        busy={busy}
        disabled={!online}
        onPress={add}
      />
    </>
  );
};

export default MemberFinder;

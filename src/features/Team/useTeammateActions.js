import { sendPasswordMail } from '../../api/account.js';
import { updateTeammate } from '../../api/team.js';
import { showToast } from '../../controls/Toasts.js';
import useAction from '../../hooks/useAction.js';
import useAsk from '../../hooks/useAsk.js';
import useServices from '../../hooks/useServices.js';

const ROLE_EFFECTS = {
  lead: 'They will be able to create projects and manage the team.',
  worker:
    'They will no longer create projects or manage the team. Their roles in projects stay.',
};

const useTeammateActions = person => {
  const { firebase } = useServices();
  const ask = useAsk();
  const { run, busy, problem } = useAction();
  const update = change =>
    run(() => updateTeammate(firebase, person.id, change));

  const setRole = async role => {
    const question = {
      title: `Make ${person.displayName} a ${role}?`,
      message: ROLE_EFFECTS[role],
      choices: [{ label: 'Change role', kind: 'main' }],
    };
    if (await ask(question)) {
      await update({ role });
    }
  };

  const deactivate = async () => {
    const question = {
      title: `Deactivate ${person.displayName}?`,
      message:
        'They lose access at once, and their records stay. If they are the only active lead of a project, you become a lead of that project.',
      choices: [{ label: 'Deactivate', kind: 'danger' }],
    };
    if (await ask(question)) {
      await update({ active: false });
    }
  };

  const mailPasswordLink = () =>
    run(async () => {
      await sendPasswordMail(firebase, person.email);
      showToast(`E-mail sent to ${person.email}`);
    });

  return {
    busy,
    problem,
    setRole,
    deactivate,
    reactivate: () => update({ active: true }),
    mailPasswordLink,
  };
};

export default useTeammateActions;

import { noAccess } from '../../../domain/Problem.js';
import useAccount from '../../hooks/useAccount.js';
import useLiveList from '../../hooks/useLiveList.js';

const useTeam = () => {
  const { organisation, isLead } = useAccount();
  const team = useLiveList(lists => lists.team(organisation.id));

  // The listener may stay silent when a lead is demoted.
  return isLead
    ? team
    : { ...team, rows: [], loaded: false, problem: noAccess() };
};

export default useTeam;

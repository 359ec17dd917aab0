import { useController } from 'react-hook-form';
import Notice from '../../controls/Notice.js';
import MemberFinder from './MemberFinder.js';
import MemberRow from './MemberRow.js';

/** Whoever creates a project is a lead of it, so their row has no controls. */
const MembersField = ({ creatorId }) => {
  const { field, fieldState } = useController({ name: 'members' });
  const { value: members, onChange } = field;

  const setRole = (member, role) =>
    onChange(
      members.map(other => (other === member ? { ...member, role } : other)),
    );
  const remove = member => onChange(members.filter(other => other !== member));

  return (
    <>
      {members.map(member => (
        <MemberRow
          key={member.userId}
          member={member}
          fixed={member.userId === creatorId}
          onRole={role => setRole(member, role)}
          onRemove={() => remove(member)}
        />
      ))}
      {fieldState.error?.message && (
        <Notice message={fieldState.error.message} />
      )}
      <MemberFinder />
    </>
  );
};

export default MembersField;

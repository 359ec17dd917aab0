import uuid from 'react-native-uuid';
import useAccount from '../../hooks/useAccount.js';
import ProjectForm from './ProjectForm.js';

const NewProjectScreen = () => {
  const { id: userId, displayName, email } = useAccount().person;
  const blank = {
    id: uuid.v4(),
    name: null,
    client: null,
    jobNumber: null,
    type: 'street',
    members: [{ userId, displayName, email, role: 'lead' }],
    editedAt: 0,
  };

  return <ProjectForm isNew project={blank} />;
};

export default NewProjectScreen;

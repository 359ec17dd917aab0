import useServices from '../hooks/useServices.js';
import Button from './Button.js';
import Notice from './Notice.js';

const PermissionNotice = ({ message }) => {
  const { permissions } = useServices();

  return (
    <Notice tone="warning" message={message}>
      <Button
        label="Open settings"
        icon="cog"
        onPress={permissions.openSettings}
      />
    </Notice>
  );
};

export default PermissionNotice;

import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { ROLES } from '../../../domain/people.js';
import IconButton from '../../controls/IconButton.js';
import Keys from '../../controls/Keys.js';
import Row from '../../controls/Row.js';
import Tag from '../../controls/Tag.js';
import { space } from '../../theme/measures.js';

const MemberRow = ({ member, fixed, onRole, onRemove }) => {
  const styles = useStyles();
  const { displayName, email, role } = member;

  if (fixed) {
    return (
      <Row
        title={displayName}
        details={[email]}
        trailing={<Tag label="Lead" />}
      />
    );
  }
  return (
    <View>
      <Row
        title={displayName}
        details={[email]}
        action={
          <IconButton
            label={`Remove ${displayName}`}
            icon="account-remove"
            color="danger"
            onPress={onRemove}
          />
        }
      />
      <View style={styles.roles}>
        <Keys
          label={`Role of ${displayName}`}
          choices={ROLES}
          value={role}
          onChoose={onRole}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  roles: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.panel,
  },
}));

export default MemberRow;

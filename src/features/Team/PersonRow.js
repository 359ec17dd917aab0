import { capitalised } from '../../../domain/wording.js';
import Row from '../../controls/Row.js';
import Tag from '../../controls/Tag.js';

const PersonRow = ({ person, onPress }) => (
  <Row
    title={person.displayName}
    details={[person.email]}
    trailing={
      person.active ? (
        <Tag label={capitalised(person.role)} />
      ) : (
        <Tag label="Deactivated" color="danger" />
      )
    }
    onPress={onPress}
  />
);

export default PersonRow;

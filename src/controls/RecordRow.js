import IconButton from './IconButton.js';
import Row from './Row.js';

/** A record that holds others: the row opens it, and its pencil edits or deletes it. */
const RecordRow = ({ record, onOpen, onEdit, ...rowProps }) =>
  record.deleting ? (
    <Row
      icon="delete-clock-outline"
      title={record.name}
      details={['Partly deleted. Tap to finish.']}
      onPress={onEdit}
    />
  ) : (
    <Row
      {...rowProps}
      title={record.name}
      action={
        <IconButton
          label={`Edit ${record.name}`}
          icon="pencil-outline"
          onPress={onEdit}
        />
      }
      onPress={onOpen}
    />
  );

export default RecordRow;

import { KINDS } from '../../../domain/records/kinds.js';
import useDelete from '../../hooks/useDelete.js';
import useOnline from '../../hooks/useOnline.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import FormScreen from './FormScreen.js';

/** The form of an `editor` from `useRecordEditor`, with Delete at its foot. */
const RecordFormScreen = ({ editor, children, ...screenProps }) => {
  const online = useOnline();
  const deletion = useDelete(editor.kind, editor.leave);
  const { noun } = KINDS[editor.kind];

  return (
    <FormScreen
      {...screenProps}
      title={`${editor.isNew ? 'New' : 'Edit'} ${noun}`}
      editor={editor}
      locked={deletion.busy}
    >
      {children}
      {deletion.problem && <Notice message={deletion.problem.message} />}
      {!editor.isNew && (
        <Button
          kind="danger"
          label={`Delete ${noun}`}
          icon="delete-outline"
          busy={deletion.busy}
          disabled={!online}
          onPress={() => deletion.start(editor.base.id)}
        />
      )}
    </FormScreen>
  );
};

export default RecordFormScreen;

import { useRoute } from '@react-navigation/native';
import uuid from 'react-native-uuid';
import { KINDS } from '../../domain/records/kinds.js';
import { saveRecord } from '../api/saveRecord.js';
import { loadRecord } from '../api/serverReads.js';
import useAccount from './useAccount.js';
import useEditor from './useEditor.js';
import useServices from './useServices.js';

/**
 * The editor of a form whose route carries the `record` to change, or, for a new
 * one, the `parentId` that it goes into. A new record starts as `blank`.
 */
const useRecordEditor = ({ kind, blank, ...options }) => {
  const { firebase } = useServices();
  const { user } = useAccount();
  const { projectId, record, parentId } = useRoute().params;
  const { schema, parent } = KINDS[kind];

  const editor = useEditor({
    ...options,
    schema,
    draftName: `${projectId}/${kind}/${record?.id ?? `new/${parentId ?? ''}`}`,
    original: record ?? {
      ...blank,
      ...(parent && { [parent]: parentId }),
      id: uuid.v4(),
      projectId,
      ownerId: user.id,
      updatedAt: 0,
    },
    save: request => saveRecord(firebase, user.id, { kind, ...request }),
    reload: ({ id }) => loadRecord(firebase, { projectId, kind, id }),
  });

  return { ...editor, kind, isNew: !record };
};

export default useRecordEditor;

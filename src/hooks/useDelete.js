import {
  blockedMessage,
  confirmMessage,
} from '../../domain/records/deleteMessages.js';
import {
  KINDS,
  childKindsOf,
  kindsLinkingTo,
} from '../../domain/records/kinds.js';
import { previewDelete } from '../api/records.js';
import { deleteWithFiles } from '../controllers/deleteWithFiles.js';
import useAction from './useAction.js';
import useAsk from './useAsk.js';
import useProject from './useProject.js';
import useServices from './useServices.js';

const standsAlone = kind =>
  childKindsOf(kind).length + kindsLinkingTo(kind).length === 0;

/** `start(id)` shows what would go or what blocks it, and deletes on a yes. */
const useDelete = (kind, onDeleted) => {
  const services = useServices();
  const projectId = useProject().id;
  const ask = useAsk();
  const { run, busy, problem } = useAction();
  const { noun } = KINDS[kind];

  const questionFor = async target => {
    const { descendants = {}, blockers = {} } = standsAlone(kind)
      ? {}
      : await previewDelete(services.firebase, target);
    if (Object.keys(blockers).length > 0) {
      return {
        title: `Can’t delete this ${noun}`,
        message: blockedMessage(kind, blockers),
        cancelLabel: 'OK',
      };
    }
    return {
      title: `Delete this ${noun}?`,
      message: confirmMessage(descendants),
      choices: [{ label: 'Delete', kind: 'danger' }],
    };
  };

  const start = id =>
    run(async () => {
      const target = { projectId, kind, id };
      if (await ask(await questionFor(target))) {
        await deleteWithFiles(services, target);
        onDeleted?.();
      }
    });

  return { start, busy, problem };
};

export default useDelete;

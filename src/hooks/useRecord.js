import { isGone } from '../../domain/records/checkSave.js';
import useRecords from './useRecords.js';

/** The list of a kind, with the one `record`, which is null once it is deleted. */
const useRecord = (kind, id) => {
  const list = useRecords(kind);
  const record = list.rows.find(row => row.id === id);
  return { ...list, kind, record: isGone(record) ? null : record };
};

export default useRecord;

import { useRef } from 'react';
import { pointName } from '../../../domain/pointList.js';
import { BLANK_EQUIPMENT } from '../../../domain/records/equipment.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';
import useWorkspace from '../../hooks/useWorkspace.js';
import useLastConnection from './useLastConnection.js';
import usePlacement from './usePlacement.js';

const BLANK = {
  ...BLANK_EQUIPMENT,
  lat: null,
  lng: null,
  locationSource: null,
  gpsAccuracyM: null,
  address: null,
  stationId: null,
  cabinetId: null,
  circuitId: null,
  notes: null,
};

const usePointEditor = () => {
  const { uploads } = useWorkspace();
  const lastConnection = useLastConnection();
  const photoReady = useRef(null);

  const editor = useRecordEditor({
    kind: 'points',
    blank: BLANK,
    extraFields: { newPhoto: null, foundAddress: null, isAddressTyped: false },
    beforeSave: () => Promise.all([placement.settled(), photoReady.current]),
    onSaved: async ({ base, values, typed: { newPhoto } }) => {
      lastConnection.remember(values);
      if (newPhoto) {
        await uploads.addHeld(
          {
            projectId: base.projectId,
            pointId: base.id,
            name: pointName(values),
          },
          newPhoto,
        );
      }
    },
    onClosed: ({ newPhoto }) => newPhoto && uploads.discardHeld(newPhoto),
  });
  const placement = usePlacement(editor);

  const waitForPhoto = preparing => {
    photoReady.current = preparing;
    return preparing.finally(() => {
      photoReady.current = null;
    });
  };
  return { editor, placement, waitForPhoto };
};

export default usePointEditor;

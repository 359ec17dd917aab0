import Button from '../../controls/Button.js';
import Notice from '../../controls/Notice.js';
import SideBySide from '../../controls/SideBySide.js';
import useAction from '../../hooks/useAction.js';
import useAsk from '../../hooks/useAsk.js';
import useServices from '../../hooks/useServices.js';

const REFUSALS = {
  photos: {
    title: 'Photo library not allowed',
    message:
      'Lampwalk may not open your photo library. Allow it in the phone’s settings to add photos from there.',
  },
  camera: {
    title: 'Camera not allowed',
    message:
      'Lampwalk may not use the camera. Allow it in the phone’s settings to take photos.',
  },
};

const FILL = { flexGrow: 1 };

/** Hands what the user picks or takes to `onPictures`, which may get more than `limit`. */
const PhotoButtons = ({
  limit,
  isMain = false,
  disabled = false,
  onPictures,
}) => {
  const { permissions, photoPicker } = useServices();
  const ask = useAsk();
  const { run, problem } = useAction();

  const pickWith = (permission, pick) =>
    run(async () => {
      if ((await permissions.request(permission)) === 'granted') {
        await onPictures(await pick());
      } else if (
        await ask({
          ...REFUSALS[permission],
          choices: [{ label: 'Open settings', kind: 'main' }],
        })
      ) {
        await permissions.openSettings();
      }
    });

  return (
    <>
      {problem && <Notice message={problem.message} />}
      <SideBySide>
        <Button
          label="Add from gallery"

          style={FILL}
          disabled={disabled}
          onPress={() =>
            pickWith('photos', () => photoPicker.pickFromLibrary(limit))
          }
        />
        <Button
          kind={isMain ? 'main' : 'plain'}
          label="Camera"
          icon="camera"
          style={FILL}
          disabled={disabled}
          onPress={() => pickWith('camera', photoPicker.takePhoto)}
        />
      </SideBySide>
    </>
  );
};

export default PhotoButtons;

import { createRef } from 'react';
import { act, create } from 'react-test-renderer';
import { regionAt } from '../../domain/map/regions.js';
import GoogleMap from '../../src/device/GoogleMap.js';

jest.mock('react-native', () => ({ View: 'View' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));
jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask'] });
global.IS_REACT_ACT_ENVIRONMENT = true;
global.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

const STREET = regionAt({ lat: 51, lng: 19 });

const show = async props => {
  const native = {
    animateToRegion: jest.fn(),
    hideCallout: jest.fn(),
    getMapBoundaries: async () => ({
      southWest: { latitude: 50, longitude: 18 },
      northEast: { latitude: 52, longitude: 20 },
    }),
  };
  const tree = await act(async () =>
    create(<GoogleMap initialRegion={STREET} {...props} />, {
      createNodeMock: () => native,
    }),
  );
  const fire = (type, event) =>
    act(async () => tree.root.findByType(type).props[event]());
  return { native, fire };
};

test('a move waits until the map is ready, and is made once', async () => {
  const ref = createRef();
  const { native, fire } = await show({ ref });

  ref.current.moveTo(STREET);
  expect(native.animateToRegion).not.toHaveBeenCalled();

  // Android says it again whenever the map returns to the screen.
  await fire('MapView', 'onMapReady');
  await fire('MapView', 'onMapReady');
  expect(native.animateToRegion.mock.calls).toEqual([
    [STREET, expect.any(Number)],
  ]);
});

test('a ready map reports what it really shows', async () => {
  const onRegionChange = jest.fn();
  const { fire } = await show({ onRegionChange });

  await fire('MapView', 'onMapReady');
  expect(onRegionChange).toHaveBeenCalledWith(
    regionAt({ lat: 51, lng: 19 }, 2),
  );
});

test('a tap on a marker leaves no callout', async () => {
  const onPress = jest.fn();
  const { native, fire } = await show({
    markers: [{ key: 'pole', lat: 51, lng: 19, label: 'Pole 1', onPress }],
  });

  await fire('Marker', 'onPress');
  expect(native.hideCallout).toHaveBeenCalled();
  expect(onPress).toHaveBeenCalled();
});

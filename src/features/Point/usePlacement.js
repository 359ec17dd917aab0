import { getDistance } from 'geolib';
import { useRef, useState } from 'react';
import { addressAt } from '../../api/addresses.js';
import useGps from '../../hooks/useGps.js';
import useServices from '../../hooks/useServices.js';

const SAME_ADDRESS_WITHIN_M = 50;

const LOOKING = 'Looking up the address…';
const NONE_NEARBY = 'No address is known here. Type it instead.';
const NO_ANSWER = 'The address could not be looked up. Type it instead.';

/**
 * Sets a point form's location, and fills in its address. Whatever the user did
 * last wins over an answer that comes later.
 */
const usePlacement = ({ form, base }) => {
  const { firebase } = useServices();
  const lookUp = useRef(null);
  const [addressHint, setAddressHint] = useState(null);

  const fillAddress = address => {
    const [shown, isTyped] = form.getValues(['address', 'isAddressTyped']);
    if (!isTyped || !shown) {
      form.setValue('address', address);
      form.setValue('foundAddress', address);
      form.setValue('isAddressTyped', false);
    }
  };

  // Such an address must not stay if the new spot finds none.
  const isAddressOfElsewhere = spot => {
    const [shown, found] = form.getValues(['address', 'foundAddress']);
    return (
      shown === found ||
      (base.lat !== null && getDistance(base, spot) > SAME_ADDRESS_WITHIN_M)
    );
  };

  const lookUpAddress = spot => {
    if (isAddressOfElsewhere(spot)) {
      fillAddress(null);
    }
    const settle = (address, hint) => {
      if (lookUp.current === request) {
        setAddressHint(address ? null : hint);
        if (address) {
          fillAddress(address);
        }
      }
    };
    const request = addressAt(firebase, spot).then(
      address => settle(address, NONE_NEARBY),
      () => settle(null, NO_ANSWER),
    );
    lookUp.current = request;
    setAddressHint(LOOKING);
  };

  const place = (locationSource, { lat, lng, accuracyM }) => {
    gps.cancel();
    form.setValue('lat', lat);
    form.setValue('lng', lng);
    form.setValue('locationSource', locationSource);
    form.setValue(
      'gpsAccuracyM',
      locationSource === 'gps' ? Math.ceil(accuracyM) : null,
    );
    form.clearErrors(['lat', 'lng', 'locationSource']);
  };

  const placeAndLookUp = locationSource => spot => {
    place(locationSource, spot);
    lookUpAddress(spot);
  };

  const gps = useGps(placeAndLookUp('gps'));

  return {
    gps,
    addressHint,
    placePin: placeAndLookUp('map'),
    placeAtAddress: match => {
      place('address', match);
      lookUp.current = null;
      setAddressHint(null);
      form.setValue('isAddressTyped', false);
      fillAddress(match.address);
    },
    /** A save waits for a fix and an address that are on their way. */
    settled: async () => {
      await gps.settled();
      if (!form.getValues('isAddressTyped')) {
        await lookUp.current;
      }
    },
  };
};

export default usePlacement;

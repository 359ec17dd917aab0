import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { centreOf } from '../../../domain/map/regions.js';
import { coordinatesOf } from '../../../domain/pointList.js';
import { GOOD_ACCURACY_M } from '../../../domain/records/points.js';
import { dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import TextField from '../../controls/form/TextField.js';
import Notice from '../../controls/Notice.js';
import PermissionNotice from '../../controls/PermissionNotice.js';
import Section from '../../controls/Section.js';
import SideBySide from '../../controls/SideBySide.js';
import Text from '../../controls/Text.js';
import useServices from '../../hooks/useServices.js';
import AddressSearch from './AddressSearch.js';
import PinMap from './PinMap.js';

const LocationSection = ({ placement, startRegion }) => {
  const hasMap = Boolean(useServices().MapView);
  const form = useFormContext();
  const { error } = useController({ name: 'lat' }).fieldState;
  const [lat, lng, source, accuracyM] = useWatch({
    name: ['lat', 'lng', 'locationSource', 'gpsAccuracyM'],
  });
  const [isSearching, setSearching] = useState(false);
  const { gps, addressHint } = placement;

  const spot = lat === null ? null : { lat, lng };
  const origin = {
    gps: `GPS ±${accuracyM} m`,
    map: 'Pin',
    address: 'From the address',
  }[source];
  const problem = gps.problem ?? error;

  return (
    <Section title="Location">
      <SideBySide>
        <Button
          label="Use GPS"
          icon="crosshairs-gps"
          busy={gps.busy}
          disabled={gps.permission.denied}
          onPress={gps.locate}
        />
        <Button label="Find address" onPress={() => setSearching(true)} />
      </SideBySide>
      {gps.permission.denied && (
        <PermissionNotice message="GPS is off, as Lampwalk may not use your precise location." />
      )}
      {problem && <Notice message={problem.message} />}
      {accuracyM > GOOD_ACCURACY_M && (
        <Notice
          tone="warning"
          message={`This fix may be ${accuracyM} m out. Try again, move the pin, or keep it.`}
        />
      )}
      {hasMap && (
        <PinMap
          lat={lat}
          lng={lng}
          source={source}
          startRegion={startRegion}
          showsWorker={gps.permission.granted}
          onPlace={placement.placePin}
        />
      )}
      {spot && <Text kind="label">{dotted(coordinatesOf(spot), origin)}</Text>}
      {hasMap && (
        <Text kind="detail" color="muted">
          {spot
            ? 'To move the pin, tap the map, or hold and drag it.'
            : 'Or tap the map to place the pin.'}
        </Text>
      )}
      <TextField
        name="address"
        label="Address"
        autoCapitalize="words"
        onTyped={() => form.setValue('isAddressTyped', true)}
      />
      {addressHint && (
        <View accessible aria-live="polite">
          <Text kind="detail" color="muted">
            {addressHint}
          </Text>
        </View>
      )}
      {isSearching && (
        <AddressSearch
          near={spot ?? (startRegion && centreOf(startRegion))}
          onPick={placement.placeAtAddress}
          onClose={() => setSearching(false)}
        />
      )}
    </Section>
  );
};

export default LocationSection;

import { useFormContext, useWatch } from 'react-hook-form';
import { coordinatesOf } from '../../../domain/pointList.js';
import Button from '../../controls/Button.js';
import TextField from '../../controls/form/TextField.js';
import Notice from '../../controls/Notice.js';
import PermissionNotice from '../../controls/PermissionNotice.js';
import Section from '../../controls/Section.js';
import Text from '../../controls/Text.js';
import useGps from '../../hooks/useGps.js';

const LocationSection = () => {
  const form = useFormContext();
  const [lat, lng, accuracyM] = useWatch({
    name: ['lat', 'lng', 'gpsAccuracyM'],
  });
  const gps = useGps(fix => {
    form.setValue('lat', fix.lat);
    form.setValue('lng', fix.lng);
    form.setValue('locationSource', 'gps');
    form.setValue('gpsAccuracyM', fix.accuracyM);
    form.clearErrors(['lat', 'lng', 'locationSource']);
  });
  const problem = gps.problem ?? form.formState.errors.lat;

  return (
    <Section title="Location">
      <Button
        label="Use GPS"
        icon="crosshairs-gps"
        busy={gps.busy}
        disabled={gps.permission.denied}
        onPress={gps.locate}
      />
      {gps.permission.denied && (
        <PermissionNotice message="Lampwalk may not use your precise location." />
      )}
      {problem && <Notice message={problem.message} />}
      {lat !== null && (
        <Text>
          {coordinatesOf({ lat, lng })} · GPS ±{Math.ceil(accuracyM)} m
        </Text>
      )}
      <TextField name="address" label="Address" autoCapitalize="words" />
    </Section>
  );
};

export default LocationSection;

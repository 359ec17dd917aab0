const denial = name => (phone, on) => {
  phone.permissions.status[name] = on ? 'denied' : 'granted';
};

const SWITCHES = {
  Offline: (phone, on) => phone.connection.set(!on),
  'Location denied': denial('location'),
  'Camera denied': denial('camera'),
  'Photo library denied': denial('photos'),
  'Slow uploads': (phone, on) => {
    phone.mediaStore.stepMs = on ? 1500 : 0;
  },
  'Failing uploads': (phone, on) => {
    phone.mediaStore.failing = on;
  },
  'Poor GPS fix': (phone, on) => {
    phone.location.position.accuracyM = on ? 65 : 4;
  },
};

const Switches = ({ phone }) =>
  Object.entries(SWITCHES).map(([label, flip]) => (
    <label key={label}>
      <input
        type="checkbox"
        onChange={event => flip(phone, event.target.checked)}
      />{' '}
      {label}
    </label>
  ));

export default Switches;

const DECIMAL = /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i;

export const NOT_DEGREES = 'LON or LAT is not in degrees';

const toNumber = text => {
  const plain = text.replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
};

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

const flawIn = ({ cells, isRagged }, { lat, lng, address }) => {
  if (isRagged) {
    return 'more cells than columns';
  }
  if (!cells.LON || !cells.LAT || (lat === 0 && lng === 0)) {
    return 'no position';
  }
  if (Number.isNaN(lat + lng)) {
    return 'LON or LAT is not a number';
  }
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return NOT_DEGREES;
  }
  if (!cells.STREET) {
    return 'no STREET';
  }
  return address.length > 200 ? 'longer than 200 characters' : null;
};

/** A row as `{ address, lat, lng }`, with the `flaw` for which it is skipped, if any. */
export const toAddress = row => {
  const { LON, LAT, NUMBER, STREET, CITY, POSTCODE } = row.cells;
  const entry = {
    address: joined(
      ', ',
      joined(' ', NUMBER, STREET),
      joined(' ', CITY, POSTCODE),
    ),
    lat: toNumber(LAT),
    lng: toNumber(LON),
  };
  return { ...entry, flaw: flawIn(row, entry) };
};

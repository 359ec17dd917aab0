import fc from 'fast-check';
import { storeAddresses } from '../../server/admin/loadAddresses.js';
import { nearestAddress } from '../../server/functions/addresses/nearestAddress.js';
import { metresFrom, newSpot } from '../support/addresses.js';
import { callAs, expectRefusal } from '../support/clients.js';
import { givenTeam } from '../support/given.js';

test.each([
  [148, '1 Far Lane'],
  [152, null],
])('an address %i m away gives %j', async (metres, address) => {
  const { worker } = await givenTeam();
  const spot = newSpot();
  await storeAddresses([
    { address: '1 Far Lane', ...metresFrom(spot, metres) },
  ]);

  expect(await callAs(worker, 'reverseGeocode', spot)).toEqual({ address });
});

test('the nearest is found, whichever side of the light it is on', async () => {
  const houses = fc.uniqueArray(
    fc.record({ steps: fc.nat(45), bearing: fc.nat(359) }),
    {
      selector: ({ steps }) => steps,
      minLength: 1,
    },
  );
  const findsNearest = async around => {
    const spot = newSpot();
    await storeAddresses(
      around.map(({ steps, bearing }) => ({
        address: `${steps} Ring`,
        ...metresFrom(spot, 3 * steps, bearing),
      })),
    );

    const { address } = await nearestAddress(spot);

    expect(address).toBe(
      `${Math.min(...around.map(({ steps }) => steps))} Ring`,
    );
  };

  await fc.assert(fc.asyncProperty(houses, findsNearest), {
    seed: 7,
    numRuns: 25,
  });
});

test('a latitude out of range is refused', async () => {
  const { worker } = await givenTeam();

  await expectRefusal(
    callAs(worker, 'reverseGeocode', { lat: 91, lng: 0 }),
    'invalid-argument',
  );
});

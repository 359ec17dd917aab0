import { createRateLimit } from '../../server/common/rateLimit.js';

test('a person past the limit is refused', async () => {
  const admit = createRateLimit(1);
  await admit('busy');

  await expect(admit('busy')).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('one person’s requests do not count against another', async () => {
  const admit = createRateLimit(1);
  await admit('busy');

  await expect(admit('quiet')).resolves.toMatchObject({ consumedPoints: 1 });
});

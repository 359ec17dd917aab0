export const street = async ({ tap, type, see, shot, open }, team) => {
  await open(team.worker, 'Alderwick Old Town');
  await see('36 points');
  await shot('map');
  await tap('+ Point');
  await tap('Use GPS');
  await tap('Apply template');
  await shot('choose-template');
  await tap(/^Main road/);
  await see('lacks circuit');
  await shot('point');
  await tap('Find address');
  await type('Number and street', 'mill');
  await see('3 Mill Lane');
  await shot('find-address');
  await tap('Close');
  await tap('Camera');
  await type('Notes', 'Door cover is missing.');
  await shot('point-photo');
  await type('Height (m)', '45');
  await tap('Save');
  await shot('point-error');
  await type('Height (m)', '9');
  await tap('Save');
  await tap('List', 'tab');
  await shot('list');
  await type('Pole number or address', 'zz');
  await shot('no-matches');
};

export const longStreet = async ({ tap, see, shot, open }, team) => {
  await open(team.lead, 'Long streets');
  await tap('3 points');
  await shot('one-spot');
  await tap('Close');
  await tap('Templates');
  await shot('templates');
  await tap(/^Main road/);
  await shot('template');
  await tap('Back');
  await tap('Back');
  await tap('Power network');
  await shot('power-network');
  await tap(/^Circuit 1/);
  await tap('Delete circuit');
  await see('still used');
  await shot('blocked-delete');
};

export const newStreet = async ({ page, tap, see, shot, open }, team) => {
  await page.evaluate(() =>
    Object.assign(window.phone.permissions.status, { location: 'denied' }),
  );
  await open(team.worker, 'New street');
  await tap('List', 'tab');
  await see('No points yet');
  await shot('list');
  await tap('+ Point');
  await shot('location-denied');
  await tap('Back');
  await tap('Templates');
  await shot('templates');
  await tap('Back');
  await tap('Power network');
  await shot('power-network');
  await tap('+ Station');
  await shot('station');
};

export const office = async (
  { page, tap, see, shot, open, setOnline },
  team,
) => {
  const setUploads = settings =>
    page.evaluate(to => {
      Object.assign(window.phone.mediaStore, to);
    }, settings);

  await open(team.worker, 'Foundry House');
  await tap(/^Main building/);
  await tap(/^Cellar/);
  await tap(/^Room 1/);
  await tap(/^Photos/);
  await shot('gallery-empty');
  await tap('Camera');
  await see('1/7');
  await setUploads({ stepMs: 1500 });
  await tap('Add from gallery');
  await see('Sending 36%');
  await shot('gallery-sending');
  await setOnline(false);
  await tap('Add from gallery');
  await shot('gallery-offline');
  await setOnline(true);
  await tap(/unsent photos/);
  await shot('unsent');
  await setUploads({ stepMs: 0 });
  await tap('Retry all');
  await see('All photos sent');
  await shot('all-sent');
  await tap('Back');
  await shot('gallery-full');
  await tap('Photo 3');
  await shot('photo');
  await tap('Back');
  await tap('Back');
  await shot('room');
  await tap(/LED panel/);
  await shot('lamp');
};

export const longOffice = async ({ tap, see, shot, open }, team) => {
  await open(team.lead, 'Long offices');
  await see('2 floors');
  await shot('buildings');
  await tap(/^Main building/);
  await shot('floors');
  await tap(/^Cellar/);
  await shot('rooms');
  await tap(/^Room 1/);
  await shot('room');
  await tap('Edit room');
  await tap('Delete room');
  await see('This also deletes');
  await shot('delete');
};

export const newOffice = async ({ tap, type, see, shot, open }, team) => {
  await open(team.worker, 'New office');
  for (const level of ['Building', 'Floor', 'Room']) {
    await see(`No ${level.toLowerCase()}s yet`);
    await shot(`no-${level}`);
    await tap(`+ ${level}`);
    await shot(`new-${level}`);
    await type('Name', `First ${level}`);
    if (level === 'Floor') {
      await type('Level', '-1');
    }
    await tap('Save');
    await tap(new RegExp(`^First ${level}`));
  }
  await shot('no-lamp');
};

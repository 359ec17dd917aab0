export const createPermissions = () => {
  const statusOf = async name => permissions.status[name];
  const permissions = {
    status: { location: 'granted', camera: 'granted', photos: 'granted' },
    settingsOpened: false,
    check: statusOf,
    request: statusOf,
    openSettings: async () => {
      permissions.settingsOpened = true;
    },
  };
  return permissions;
};

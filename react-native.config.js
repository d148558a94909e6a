module.exports = {
  // Without this, `npm run ios` would build a fresh clone before its pods are installed.
  project: { ios: { automaticPodsInstallation: true } },
};

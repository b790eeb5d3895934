// Extends app.json. The team that signs the phone app, watch app and complication differs per
// developer, so it comes from the environment.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
});

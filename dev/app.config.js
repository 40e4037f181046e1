const createAppConfig = require('../app.config');

module.exports = (context) => ({
  ...createAppConfig(context),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/splash-icon.png' },
});

const { createAppConfig } = require('../app.shared');

module.exports = createAppConfig('..');

const config = require('../app.config');

module.exports = { ...config, web: { ...config.web, favicon: `../${config.web.favicon}` } };

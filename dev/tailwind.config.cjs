const app = require('../mobile/tailwind.config.cjs');

module.exports = { ...app, content: [...app.content, './{panel,stand-ins}/*.tsx'] };

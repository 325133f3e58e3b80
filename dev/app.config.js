const { name, slug, scheme } = require('../app.config');

module.exports = { name, slug, scheme, platforms: ['ios', 'android'] };

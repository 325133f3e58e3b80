const { name, slug, scheme } = require('../../app.config');

module.exports = { name, slug, scheme, platforms: ['web'], web: { bundler: 'metro', output: 'single' } };

// CommonJS can export every function by name without repeating the production entry's list.
const { getDevDependencies } = require('./devDependencies.js');
const { createFunctions } = require('../../functions/src/createFunctions.js');

module.exports = createFunctions(getDevDependencies);

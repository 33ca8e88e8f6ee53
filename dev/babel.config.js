module.exports = require('../web/babel.config');

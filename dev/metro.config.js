module.exports = require('../web/sharedMetroConfig')(__dirname);

module.exports = require('./sharedMetroConfig')(__dirname);

// Metro works without this file; Jest does not.
module.exports = {presets: ['babel-preset-expo']};

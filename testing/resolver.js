const reanimatedResolver = require('react-native-reanimated/jest/resolver');

const { isLeftOut } = require('../scripts/leftOutModules');

/** Resolves as Metro does, with the modules that the app leaves out empty. */
module.exports = (request, options) => {
    const path = reanimatedResolver(request, options);
    return isLeftOut(path) ? require.resolve('./emptyModule') : path;
};

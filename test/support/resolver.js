const resolveWorklets = require('react-native-worklets/jest/resolver');

// msw and axios export no Node build under the "react-native" condition that jest-expo sets.
const NODE_PACKAGES = /^(msw|@mswjs\/interceptors|axios)(\/|$)/;

module.exports = function resolveModule(request, options) {
  return NODE_PACKAGES.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveWorklets(request, options);
};

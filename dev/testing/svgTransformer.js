const { transform } = require('@svgr/core');
const babelJest = require('babel-jest').default.createTransformer();

/** Compiles an .svg file to a react-native-svg component, as Metro does. */
module.exports = {
  getCacheKey: babelJest.getCacheKey,
  process(source, filePath, options) {
    const component = transform.sync(source, {
      native: true,
      plugins: ['@svgr/plugin-jsx'],
    });
    return babelJest.process(component, `${filePath}.jsx`, options);
  },
};

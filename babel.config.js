module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // htmlparser2 uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { moduleName: '@env', quiet: true }],
  ],
};

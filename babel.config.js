module.exports = (babel) => {
  babel.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Rewrites Paper's imports, so that a bundle holds only the controls in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};

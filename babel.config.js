const importPaths = {
  cwd: __dirname,
  root: ['./src'],
  alias: {'@domain': './backend/src/domain/index.ts'},
  extensions: ['.ts', '.tsx'],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // A package that imports "theme" or "data" must not get our directory of that name.
      test: fileName => fileName !== undefined && !fileName.includes('node_modules'),
      plugins: [
        ['module-resolver', importPaths],
        ['transform-inline-environment-variables', {include: ['RINGTALLY_SERVER_URL']}],
      ],
    },
  ],
};

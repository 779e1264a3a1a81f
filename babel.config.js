const importPaths = {
  cwd: __dirname,
  root: ['./src'],
  alias: {'@domain': './backend/src/domain/index.ts'},
  extensions: ['.ts', '.tsx'],
};

function checkReleaseServerUrl({RINGTALLY_SERVER_URL: serverUrl = ''}) {
  if (!/^https:\/\/[^\s/]\S*$/.test(serverUrl)) {
    throw new Error(
      `RINGTALLY_SERVER_URL must be an https:// URL in a release build, but is "${serverUrl}".`,
    );
  }
}

const config = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro does not tree-shake, so Paper's plugin rewrites imports of its index.
  env: {production: {plugins: ['react-native-paper/babel']}},
  overrides: [
    {
      // A package that imports "theme" or "data" must not get our directory of that name.
      test: fileName => fileName !== undefined && !fileName.includes('node_modules'),
      plugins: [
        ['module-resolver', importPaths],
        [
          'transform-inline-environment-variables',
          {include: ['RINGTALLY_SERVER_URL', 'RINGTALLY_TERMS_URL', 'RINGTALLY_PRIVACY_URL']},
        ],
      ],
    },
  ],
};

module.exports = api => {
  if (api.env('production')) {
    checkReleaseServerUrl(process.env);
  }
  return config;
};

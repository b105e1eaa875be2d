const babelJest = require('babel-jest');

/** Outside a release build, this is all that Expo's preset compiles differently for each platform. */
const DEPENDS_ON_PLATFORM = /EXPO_OS/;
const forEitherPlatform = new Map();

/** Compiles as Metro does, and only once what is the same for iOS and Android. */
exports.createTransformer = async ({ platform }) => {
  const babel = await babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    babelrc: false,
    configFile: false,
  });
  return {
    ...babel,
    process(source, path, options) {
      if (options.instrument || DEPENDS_ON_PLATFORM.test(source))
        return babel.process(source, path, options);
      const key = `${path}\n${source}`;
      if (!forEitherPlatform.has(key))
        forEitherPlatform.set(key, babel.process(source, path, options));
      return forEitherPlatform.get(key);
    },
  };
};

const { execFileSync } = require('node:child_process');
const process = require('node:process');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the classes for a phone, as Metro does. Left alone, Jest runs with no styles at all. */
module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-c', require.resolve('../../tailwind.config.cjs')],
    { env: { ...process.env, NATIVEWIND_OS: 'native' }, stdio: 'pipe' },
  );
  process.env.NATIVE_STYLES = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
};

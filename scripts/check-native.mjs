// Checks all of android/ and ios/ that can be checked with neither SDK.
import * as android from './native/android.mjs';
import * as ios from './native/ios.mjs';
import * as languages from './native/languages.mjs';
import * as libraries from './native/libraries.mjs';

/** Each check yields one sentence for each problem that it finds. */
const CHECKS = {
  Autolinking: libraries.checkAutolinking,
  Codegen: libraries.checkCodegen,
  'Android XML and resources': android.checkResources,
  'Android components': android.checkComponents,
  'Android permissions': android.checkPermissions,
  'Android languages': languages.checkAndroidLanguages,
  'iOS plists and asset catalogues': ios.checkFormats,
  'Xcode project files': ios.checkProjectFiles,
  'Xcode targets': ios.checkTargets,
  'Widget extension': ios.checkExtension,
  'iOS languages': languages.checkIosLanguages,
};

function run(check) {
  try {
    return [...check()];
  } catch (error) {
    return [error.message];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = run(check);
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

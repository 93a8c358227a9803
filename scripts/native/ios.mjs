import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { find, missing, readElements, readJson, readPlist } from './files.mjs';
import { readProject } from './xcode.mjs';

const FOLDERS = ['ios/Daymoon', 'ios/DaymoonWidget', 'ios/Daymoon.xcodeproj'];
const APP_GROUP = 'group.app.daymoon';
/** Its pod copies it into the app. */
const POD_FONT = 'Ionicons.ttf';

const ours = pattern => FOLDERS.flatMap(folder => find(folder, pattern));

export function* checkFormats() {
  ours(/\.(plist|entitlements|xcprivacy)$/).forEach(readPlist);
  ours(/\.xcscheme$/).forEach(readElements);

  for (const path of ours(/\/Contents\.json$/)) {
    yield* (readJson(path).images ?? [])
      .filter(({ filename }) => !existsSync(`${dirname(path)}/${filename}`))
      .map(
        ({ filename }) => `${path} names ${filename}, which does not exist.`,
      );
  }

  const assets = ours(/\.(image|color)set$/).map(
    path => basename(path).split('.')[0],
  );
  for (const path of ours(/\.storyboard$/)) {
    yield* missing(
      readElements(path)
        .filter(element => element.parent === 'resources')
        .map(element => element.attributes.name),
      assets,
      name => `${path} names ${name}, which is in no asset catalogue.`,
    );
  }
}

export function* checkProjectFiles() {
  yield* readProject()
    .files.filter(path => !existsSync(path))
    .map(path => `The project names ${path}, which does not exist.`);
}

export function* checkTargets() {
  const { app, widget } = readProject();
  for (const { name, info, sources, resources } of [app, widget]) {
    yield* missing(
      find(`ios/${name}`, /\.(swift|mm?)$/),
      sources,
      path => `${name} does not compile ${path}.`,
    );
    yield* missing(
      find(`ios/${name}`, /\.(xcassets|xcstrings|xcprivacy|storyboard)$/),
      resources,
      path => `${name} does not bundle ${path}.`,
    );
    const storyboard = info.UILaunchStoryboardName;
    yield* missing(
      [...info.UIAppFonts, ...(storyboard ? [`${storyboard}.storyboard`] : [])],
      [
        ...resources.map(path => basename(path)),
        ...(name === app.name ? [POD_FONT] : []),
      ],
      file => `${name}'s Info.plist names ${file}, which it does not bundle.`,
    );
  }
  yield* missing(
    [...find('assets/fonts', /\.ttf$/).map(path => basename(path)), POD_FONT],
    app.info.UIAppFonts,
    font => `UIAppFonts lacks ${font}.`,
  );
}

export function* checkExtension() {
  const { app, widget } = readProject();
  if (!app.dependencies.includes(widget.name)) {
    yield `${app.name} does not depend on ${widget.name}.`;
  }
  if (!app.embedded.includes(`${widget.name}.appex`)) {
    yield `${app.name} does not embed ${widget.name}.`;
  }
  const prefix = `${app.settings.PRODUCT_BUNDLE_IDENTIFIER}.`;
  if (!widget.settings.PRODUCT_BUNDLE_IDENTIFIER.startsWith(prefix)) {
    yield `The extension's bundle id must start with "${prefix}".`;
  }
  yield* ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']
    .filter(key => app.settings[key] !== widget.settings[key])
    .map(key => `${key} differs between the app and its extension.`);
  for (const { name, entitlements } of [app, widget]) {
    if (
      !entitlements['com.apple.security.application-groups']?.includes(
        APP_GROUP,
      )
    ) {
      yield `${name} is not entitled to ${APP_GROUP}.`;
    }
  }
}

import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readPlist, readText } from './files.mjs';

/** Paths from the repository's root by object id, less what the SDK, a build or CocoaPods supplies. */
function locate(objects, id, folder) {
  const { isa, name, path = '', sourceTree, children = [] } = objects[id];
  const base = { '<group>': folder, SOURCE_ROOT: 'ios' }[sourceTree];
  if (!base || path === 'Pods') {
    return [];
  }
  const here = posix.join(base, path);
  return [
    [id, isa === 'PBXVariantGroup' ? posix.join(here, name) : here],
    ...children.flatMap(child => locate(objects, child, here)),
  ];
}

export function readProject() {
  const { objects, rootObject } = parse(
    readText('ios/Daymoon.xcodeproj/project.pbxproj'),
  );
  const root = objects[rootObject];
  const paths = new Map(locate(objects, root.mainGroup, 'ios'));

  const releaseSettings = owner =>
    objects[owner.buildConfigurationList].buildConfigurations
      .map(id => objects[id])
      .find(configuration => configuration.name === 'Release').buildSettings;

  function readTarget(name) {
    const target = root.targets
      .map(id => objects[id])
      .find(each => each.name === name);
    if (!target) {
      throw new Error(`The Xcode project has no target ${name}.`);
    }
    const settings = { ...releaseSettings(root), ...releaseSettings(target) };
    const filesOf = isa =>
      target.buildPhases
        .filter(id => objects[id].isa === isa)
        .flatMap(id => objects[id].files)
        .map(id => objects[id].fileRef)
        .map(id => paths.get(id) ?? objects[id].path);
    return {
      name,
      settings,
      info: readPlist(`ios/${settings.INFOPLIST_FILE}`),
      entitlements: readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`),
      sources: filesOf('PBXSourcesBuildPhase'),
      resources: filesOf('PBXResourcesBuildPhase'),
      embedded: filesOf('PBXCopyFilesBuildPhase'),
      dependencies: target.dependencies.map(
        id => objects[objects[id].target].name,
      ),
    };
  }

  return {
    app: readTarget('Daymoon'),
    widget: readTarget('DaymoonWidget'),
    regions: root.knownRegions,
    files: [...paths]
      .filter(([id]) => objects[id].isa === 'PBXFileReference')
      .map(([, path]) => path),
  };
}

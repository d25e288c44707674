// Checks the Xcode project and its property lists against the files in ios/, without Xcode.
import { parse } from '@bacons/xcode/json';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const IOS_DIRECTORY = fileURLToPath(new URL('../../ios', import.meta.url));
const APP_TARGET = 'Paydial';
const EXTENSION_TARGET = 'PaydialWidgets';
const SHARED_SOURCE_DIRECTORIES = ['Shared', 'Core/Sources'];
/** The `dstSubfolderSpec` of a phase that copies into the app's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

const errors = [];

function assertCondition(condition, message) {
  if (!condition) errors.push(message);
}

const resolvePath = file => path.join(IOS_DIRECTORY, file);
const fileExists = file => fs.existsSync(resolvePath(file));
const readText = file => (fileExists(file) ? fs.readFileSync(resolvePath(file), 'utf8') : '');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(file => path.join(directory, file))
    .filter(file => pattern.test(file));
}

/** Returns the strings of `key`, whose value is a string or an array of strings. */
function readPlistStrings(file, key) {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`, 's');
  return findCaptures(readText(file).match(pattern)?.[1] ?? '', /<string>(.*?)<\/string>/g);
}

const projectText = readText('Paydial.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];

/** Returns `[id, path]` for each file under a group, except build products and CocoaPods files. */
function listFileReferences(id, parentPath = '') {
  const { children, path: ownPath = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || ownPath === 'Pods') return [];
  const file = path.join(parentPath, ownPath);
  return children ? children.flatMap(child => listFileReferences(child, file)) : [[id, file]];
}

function listConfigurations({ buildConfigurationList }) {
  return objects[buildConfigurationList].buildConfigurations.map(id => objects[id]);
}

function loadTarget(name, pathsById) {
  const id = project.targets.find(targetId => objects[targetId].name === name);
  if (!id) throw new Error(`The project has no target named ${name}`);
  const phases = objects[id].buildPhases.map(phaseId => objects[phaseId]);
  const listPhaseFiles = isa =>
    phases
      .filter(phase => phase.isa === isa)
      .flatMap(phase => phase.files.map(fileId => pathsById.get(objects[fileId].fileRef)));
  const projectConfigurations = listConfigurations(project);

  return {
    ...objects[id],
    id,
    phases,
    sources: listPhaseFiles('PBXSourcesBuildPhase'),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    configurations: listConfigurations(objects[id]).map(configuration => ({
      ...projectConfigurations.find(parent => parent.name === configuration.name).buildSettings,
      ...configuration.buildSettings,
    })),
  };
}

function checkObjectIds() {
  const scheme = readText('Paydial.xcodeproj/xcshareddata/xcschemes/Paydial.xcscheme');
  for (const id of new Set(findCaptures(projectText + scheme, /\b([0-9A-F]{24})\b/g))) {
    assertCondition(id in objects, `The project or its scheme refers to the missing object ${id}`);
  }
}

function checkSources({ name, sources }) {
  const expected = [name, ...SHARED_SOURCE_DIRECTORIES].flatMap(directory =>
    listFiles(directory, /\.(swift|mm?)$/),
  );
  for (const file of expected)
    assertCondition(sources.includes(file), `${name} does not compile ${file}`);
  for (const file of sources)
    assertCondition(expected.includes(file), `${name} must not compile ${file}`);

  const fileNames = sources.map(file => path.basename(file));
  assertCondition(
    new Set(fileNames).size === fileNames.length,
    `${name} compiles a file name twice`,
  );
}

function checkResources({ name, resources, sources }, settings) {
  for (const file of listFiles(name, /\.(xcassets|storyboard|xcprivacy)$/)) {
    assertCondition(resources.includes(file), `${name} does not bundle ${file}`);
  }
  assertCondition(fileExists(`${name}/PrivacyInfo.xcprivacy`), `${name} has no privacy manifest`);

  const code = sources.map(readText).join('\n');
  const fonts = readPlistStrings(settings.INFOPLIST_FILE, 'UIAppFonts');
  const storyboards = [
    ...readPlistStrings(settings.INFOPLIST_FILE, 'UILaunchStoryboardName'),
    ...findCaptures(code, /initWithStoryboard\("(\w+)"/g),
  ].map(storyboard => `${storyboard}.storyboard`);
  const resourceNames = resources.map(file => path.basename(file));
  for (const file of [...fonts, ...storyboards]) {
    assertCondition(
      resourceNames.includes(file),
      `${name} refers to ${file} but does not bundle it`,
    );
  }
  for (const font of findCaptures(code, /Font\.custom\("([^"]+)"/g)) {
    assertCondition(fonts.includes(`${font}.ttf`), `UIAppFonts of ${name} lacks ${font}.ttf`);
  }
}

function checkAssets({ name }, settings) {
  const assetSets = listFiles(name, /\.(imageset|colorset|appiconset)$/);
  for (const assetSet of assetSets) {
    const { images = [] } = JSON.parse(readText(`${assetSet}/Contents.json`));
    for (const { filename } of images) {
      assertCondition(
        fileExists(`${assetSet}/${filename}`),
        `${assetSet} lacks the image ${filename}`,
      );
    }
  }

  const storyboards = listFiles(name, /\.storyboard$/)
    .map(readText)
    .join('\n');
  const storyboardAssets = findCaptures(storyboards, /<(?:image|namedColor) name="([^"]+)"/g);
  const assetNames = assetSets.map(assetSet => path.parse(assetSet).name);
  for (const asset of [settings.ASSETCATALOG_COMPILER_APPICON_NAME, ...storyboardAssets]) {
    assertCondition(assetNames.includes(asset), `${name} has no asset named ${asset}`);
  }
}

function checkClasses({ sources }, settings) {
  const code = sources.map(readText).join('\n');
  const [sceneDelegate] = readPlistStrings(settings.INFOPLIST_FILE, 'UISceneDelegateClassName');
  assertCondition(
    code.includes(`class ${sceneDelegate?.split('.').pop()}:`),
    `UISceneDelegateClassName names the missing class ${sceneDelegate}`,
  );

  const { modulesProvider } = JSON.parse(readText('../package.json')).codegenConfig.ios;
  for (const className of Object.values(modulesProvider)) {
    assertCondition(
      code.includes(`@implementation ${className}\n`),
      `codegenConfig names the missing class ${className}`,
    );
  }
}

function checkAppGroup({ name }, settings) {
  const [expected] = findCaptures(readText('Shared/SnapshotStore.swift'), /"(group\.[\w.]+)"/g);
  const groups = readPlistStrings(
    settings.CODE_SIGN_ENTITLEMENTS,
    'com.apple.security.application-groups',
  );
  assertCondition(
    groups.includes(expected),
    `The entitlements of ${name} lack the app group ${expected}`,
  );
}

function checkEmbedding(app, extension) {
  const embeddedProducts = app.phases
    .filter(phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION)
    .flatMap(phase => phase.files.map(id => objects[id].fileRef));
  assertCondition(
    embeddedProducts.includes(extension.productReference),
    'The extension is not embedded',
  );
  assertCondition(
    app.dependencies.some(id => objects[id].target === extension.id),
    'The app target does not depend on the extension target',
  );
}

function checkExtensionSettings(appSettings, settings) {
  assertCondition(
    settings.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${appSettings.PRODUCT_BUNDLE_IDENTIFIER}.`),
    "The extension's PRODUCT_BUNDLE_IDENTIFIER is not under the app's",
  );
  for (const key of [
    'MARKETING_VERSION',
    'CURRENT_PROJECT_VERSION',
    'IPHONEOS_DEPLOYMENT_TARGET',
  ]) {
    assertCondition(
      settings[key] === appSettings[key],
      `${key} differs between the app and the extension`,
    );
  }
  assertCondition(
    settings.SWIFT_ACTIVE_COMPILATION_CONDITIONS?.includes('WIDGET_EXTENSION'),
    "The extension's SWIFT_ACTIVE_COMPILATION_CONDITIONS lacks WIDGET_EXTENSION",
  );
  assertCondition(
    readPlistStrings(settings.INFOPLIST_FILE, 'NSExtensionPointIdentifier').includes(
      'com.apple.widgetkit-extension',
    ),
    `${settings.INFOPLIST_FILE} does not declare a WidgetKit extension`,
  );
  assertCondition(
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/.test(readText(appSettings.INFOPLIST_FILE)),
    `${appSettings.INFOPLIST_FILE} does not set NSSupportsLiveActivities`,
  );
}

checkObjectIds();

const pathsById = new Map(listFileReferences(project.mainGroup));
for (const file of pathsById.values()) {
  assertCondition(fileExists(file), `The project refers to the missing file ${file}`);
}

const app = loadTarget(APP_TARGET, pathsById);
const extension = loadTarget(EXTENSION_TARGET, pathsById);
checkEmbedding(app, extension);

for (const target of [app, extension]) {
  checkSources(target);
  for (const settings of target.configurations) {
    checkResources(target, settings);
    checkAppGroup(target, settings);
  }
}
app.configurations.forEach((settings, index) => {
  checkAssets(app, settings);
  checkClasses(app, settings);
  checkExtensionSettings(settings, extension.configurations[index]);
});

if (errors.length > 0) {
  console.error([...new Set(errors)].join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS project is consistent.');
}

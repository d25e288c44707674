// Checks what the Android build tools would, without them: that manifests, resources and Kotlin
// refer only to classes and resources that exist. Also checks the export and permission rules.
// Needs xmllint on PATH.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_DIRECTORY = path.join(ROOT, 'android/app/src');
const RESOURCE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'main/res');
const MANIFEST = path.join(SOURCE_DIRECTORY, 'main/AndroidManifest.xml');
const SHORTCUTS = path.join(RESOURCE_DIRECTORY, 'xml/shortcuts.xml');
const NAMESPACE = 'com.paydial';
const EXPORTED_COMPONENTS = ['.MainActivity', '.commands.AssistantActivity'];
const GENERATED_IMPORTS = [`${NAMESPACE}.R`, `${NAMESPACE}.specs.NativeSystemBridgeSpec`];
const REMOTE_VIEW_TAGS =
  'FrameLayout LinearLayout Button Chronometer ImageView ProgressBar TextView'.split(' ');

const readText = file => readFileSync(file, 'utf8');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const toAttributeStep = name => `@*[name()="${name}"]`;
const formatProblem = (file, message) => `${path.relative(ROOT, file)}: ${message}`;

function listFiles(directory, extension = '') {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && entry.name.endsWith(extension))
    .map(entry => path.join(entry.parentPath, entry.name));
}

function evaluateXPath(file, xpath) {
  return execFileSync('xmllint', ['--xpath', xpath, file], { encoding: 'utf8' });
}

const countNodes = (file, xpath) => Number(evaluateXPath(file, `count(${xpath})`));

function selectAttributeValues(file, elementXPath, attributeName) {
  const xpath = `${elementXPath}/${toAttributeStep(attributeName)}`;
  // xmllint exits with an error when a node set is empty.
  return countNodes(file, xpath) === 0 ? [] : findCaptures(evaluateXPath(file, xpath), /"(.*?)"/g);
}

const xmlFiles = listFiles(SOURCE_DIRECTORY, '.xml');
const kotlinFiles = listFiles(path.join(SOURCE_DIRECTORY, 'main/java'), '.kt');
const getPackageName = file => /^package (\S+)/m.exec(readText(file))[1];

/** Returns the qualified name of every top-level Kotlin declaration. */
function collectDeclarations() {
  const pattern = /^(?:[a-z]+ )*(?:class|object|interface|fun|val) (\w+)/gm;
  const names = kotlinFiles.flatMap(file =>
    findCaptures(readText(file), pattern).map(name => `${getPackageName(file)}.${name}`),
  );
  return new Set(names);
}

/** Returns the "type/name" of each resource that `file` defines. */
function listDefinedResources(file) {
  const type = path.basename(path.dirname(file)).split('-')[0];
  if (type === 'values') {
    const definitions = readText(file).matchAll(/<(?:string-)?(\w+) name="([\w.]+)"/g);
    return [...definitions].map(([, tag, name]) => `${tag}/${name}`);
  }
  const ids = type === 'layout' ? findCaptures(readText(file), /"@\+(id\/\w+)"/g) : [];
  return [`${type}/${path.parse(file).name}`, ...ids];
}

/** Returns the "type/name" of each of the app's resources that `file` refers to. */
function listResourceReferences(file) {
  const text = readText(file);
  if (file.endsWith('.kt')) {
    return findCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/'));
  }
  // A style named "A.B" without a parent attribute extends "A".
  const parentStyles = findCaptures(text, /<style name="([\w.]+)\.\w+">/g);
  return [
    ...findCaptures(text, /[">]@(\w+\/[\w.]+)/g),
    ...parentStyles.map(name => `style/${name}`),
  ];
}

function checkResourceReferences() {
  // A resource that is defined only for some configurations crashes on the others.
  const hasDefaultConfiguration = file => !/-(night|land|v\d+)$/.test(path.dirname(file));
  const resourceFiles = listFiles(RESOURCE_DIRECTORY).filter(hasDefaultConfiguration);
  const resources = new Set(resourceFiles.flatMap(listDefinedResources));
  return [...xmlFiles, ...kotlinFiles].flatMap(file =>
    listResourceReferences(file)
      .filter(reference => !resources.has(reference))
      .map(reference => formatProblem(file, `resource ${reference} does not exist`)),
  );
}

function checkClassReferences() {
  const declarations = new Set([...collectDeclarations(), ...GENERATED_IMPORTS]);
  const componentXPath = '(//application | //activity | //receiver | //service | //provider)';
  const components = selectAttributeValues(MANIFEST, componentXPath, 'android:name');
  const references = [
    [MANIFEST, components.map(name => NAMESPACE + name)],
    [SHORTCUTS, selectAttributeValues(SHORTCUTS, '//intent', 'android:targetClass')],
    ...kotlinFiles.map(file => [file, findCaptures(readText(file), /^import (com\.paydial\S+)/gm)]),
  ];
  return references.flatMap(([file, names]) =>
    names
      .filter(name => !declarations.has(name))
      .map(name => formatProblem(file, `${name} is not declared`)),
  );
}

function checkExportRules() {
  const exported = toAttributeStep('android:exported');
  const problems = selectAttributeValues(
    MANIFEST,
    `//application/*[not(${exported}="false")]`,
    'android:name',
  )
    .filter(name => !EXPORTED_COMPONENTS.includes(name))
    .map(name => `${name} must set android:exported="false"`);
  if (countNodes(MANIFEST, '//intent-filter/data') > 0) {
    problems.push('no component may handle a URL');
  }
  if (countNodes(MANIFEST, `//${toAttributeStep('android:showWhenLocked')}`) > 0) {
    problems.push('no activity may set android:showWhenLocked');
  }
  const commandActivity = `//activity[starts-with(${toAttributeStep('android:name')}, ".commands.")]`;
  const isOutsideRecents = `${toAttributeStep('android:excludeFromRecents')}="true" and ${toAttributeStep('android:taskAffinity')}=""`;
  if (countNodes(MANIFEST, `${commandActivity}[not(${isOutsideRecents})]`) > 0) {
    problems.push('command activities need excludeFromRecents="true" and taskAffinity=""');
  }
  return problems.map(message => formatProblem(MANIFEST, message));
}

function checkShortcuts() {
  const buildScript = readText(path.join(ROOT, 'android/app/build.gradle'));
  const commandSource = readText(kotlinFiles.find(file => path.basename(file) === 'Command.kt'));
  const commandNames = findCaptures(commandSource, /\("(\w+)", /g);
  const commandActions = findCaptures(commandSource, /"(com\.paydial\.action\.\w+)"/g);
  const exportedClasses = EXPORTED_COMPONENTS.map(name => NAMESPACE + name);
  const rules = [
    ['//intent', 'android:targetPackage', findCaptures(buildScript, /applicationId "(.+)"/g)],
    ['//capability/intent', 'android:targetClass', exportedClasses],
    ['//shortcut/intent', 'android:targetClass', [`${NAMESPACE}.commands.ShortcutActivity`]],
    ['//shortcut/intent', 'android:action', commandActions],
    ['//capability[@*[name()="app:queryPatterns"]]/intent', 'android:action', commandActions],
    ['//shortcut[capability-binding]', 'android:shortcutId', commandNames],
  ];
  return rules.flatMap(([elementXPath, attributeName, allowedValues]) =>
    selectAttributeValues(SHORTCUTS, elementXPath, attributeName)
      .filter(value => !allowedValues.includes(value))
      .map(value => `${attributeName}="${value}" is not one of ${allowedValues.join(', ')}`)
      .map(message => formatProblem(SHORTCUTS, message)),
  );
}

function checkInternetPermission() {
  const releaseManifest = path.join(SOURCE_DIRECTORY, 'release/AndroidManifest.xml');
  const xpath = `//uses-permission[${toAttributeStep('android:name')}="android.permission.INTERNET"]`;
  const isRemoved = selectAttributeValues(releaseManifest, xpath, 'tools:node').includes('remove');
  return isRemoved ? [] : [formatProblem(releaseManifest, 'INTERNET needs tools:node="remove"')];
}

function checkWidgetLayouts() {
  return listFiles(path.join(RESOURCE_DIRECTORY, 'layout'))
    .filter(file => path.basename(file).startsWith('widget_'))
    .flatMap(file =>
      findCaptures(readText(file), /<([\w.]+)/g)
        .filter(tag => !REMOTE_VIEW_TAGS.includes(tag))
        .map(tag => formatProblem(file, `<${tag}> is not one of the RemoteViews tags in use`)),
    );
}

function checkFonts() {
  return listFiles(path.join(ROOT, 'assets/fonts')).flatMap(font => {
    const copy = path.join(SOURCE_DIRECTORY, 'main/assets/fonts', path.basename(font));
    const isIdentical = existsSync(copy) && readFileSync(copy).equals(readFileSync(font));
    return isIdentical ? [] : [formatProblem(copy, 'must be a copy of the file in assets/fonts')];
  });
}

execFileSync('xmllint', ['--noout', ...xmlFiles], { stdio: 'inherit' });
const problems = [
  ...checkResourceReferences(),
  ...checkClassReferences(),
  ...checkExportRules(),
  ...checkShortcuts(),
  ...checkInternetPermission(),
  ...checkWidgetLayouts(),
  ...checkFonts(),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `Android project: checked ${xmlFiles.length} XML and ${kotlinFiles.length} Kotlin files`,
  );
}

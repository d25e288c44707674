// Runs React Native's codegen and autolinking for both platforms, and checks the results against
// the app's native sources. Needs only Node.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const KOTLIN_MODULE = 'android/app/src/main/java/com/paydial/bridge/SystemBridgeModule.kt';
const MODULE_NAME = 'NativeSystemBridge';

const readText = file => readFileSync(path.resolve(ROOT, file), 'utf8');
const { codegenConfig, dependencies } = JSON.parse(readText('package.json'));

function runReactNative(...commandArguments) {
  const cli = path.join(ROOT, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...commandArguments], {
    cwd: ROOT,
    encoding: 'utf8',
  });
}

function readFileByName(directory, fileName) {
  const files = readdirSync(directory, { recursive: true });
  const file = files.find(candidate => path.basename(candidate) === fileName);
  assert.ok(file, `${directory} contains no ${fileName}`);
  return readText(path.join(directory, file));
}

/** Returns "name(Type, Type)" for each match of `pattern`, which captures a name and parameters. */
function listSignatures(source, pattern, getParameterType) {
  return [...source.matchAll(pattern)].map(([, name, parameters]) => {
    const types = parameters.split(',').map(parameter => getParameterType(parameter.trim()));
    return `${name}(${types.join(', ')})`;
  });
}

function checkAndroidModule(outputDirectory) {
  const spec = readFileByName(outputDirectory, `${MODULE_NAME}Spec.java`);
  const kotlinModule = readText(KOTLIN_MODULE);
  const expected = listSignatures(spec, /abstract \w+ (\w+)\((.*)\)/g, text => text.split(' ')[0]);
  const actual = listSignatures(
    kotlinModule,
    /override fun (\w+)\(([^)]*)\)/g,
    text => text.split(': ')[1],
  );
  assert.ok(expected.length > 0, `${MODULE_NAME}Spec.java declares no method`);
  for (const signature of expected) {
    assert.ok(actual.includes(signature), `${KOTLIN_MODULE} does not override ${signature}`);
  }

  // The Gradle task generates the spec in javaPackageName. The command ignores that setting.
  const specClass = `${codegenConfig.android.javaPackageName}.${MODULE_NAME}Spec`;
  assert.ok(
    kotlinModule.includes(`import ${specClass}\n`),
    `${KOTLIN_MODULE} does not import ${specClass}`,
  );
}

/** Returns the selector of each Objective-C instance method that `source` declares or defines. */
function listSelectors(source) {
  return [...source.matchAll(/^- \([^)]*\)([^;{]+)/gm)].map(([, declaration]) =>
    (declaration.match(/\w+:/g) ?? [declaration.trim()]).join(''),
  );
}

function checkIosModule(outputDirectory) {
  const className = codegenConfig.ios.modulesProvider[MODULE_NAME];
  const providers = readFileByName(outputDirectory, 'RCTModuleProviders.mm');
  assert.ok(providers.includes(`@"${className}"`), `RCTModuleProviders.mm omits ${className}`);

  const header = readFileByName(outputDirectory, `${codegenConfig.name}.h`);
  const [protocol] = /@protocol[\s\S]*?@end/.exec(header);
  const expected = listSelectors(protocol);
  const actual = listSelectors(readFileByName(path.join(ROOT, 'ios/Paydial'), `${className}.mm`));
  assert.ok(expected.length > 0, `${codegenConfig.name}.h declares no method`);
  for (const selector of expected) {
    assert.ok(actual.includes(selector), `${className}.mm does not implement ${selector}`);
  }
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  assert.ok(config.project.android?.applicationId, 'The CLI found no Android application id');
  assert.ok(config.project.ios?.xcodeProject, 'The CLI found no Xcode project');

  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(path.join(ROOT, 'node_modules', name, 'android/src')),
  );
  for (const name of nativePackages) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(platforms?.android?.packageInstance, `${name} is not autolinked on Android`);
    assert.ok(platforms?.ios?.podspecPath, `${name} is not autolinked on iOS`);
  }
  console.log(`Autolinking: ${nativePackages.length} packages link on both platforms`);
}

function checkCodegen(platform, checkModule) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'paydial-codegen-'));
  try {
    runReactNative('codegen', '--platform', platform, '--outputPath', outputDirectory);
    checkModule(outputDirectory);
    console.log(`Codegen: the ${platform} module implements ${MODULE_NAME}`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkAutolinking();
checkCodegen('android', checkAndroidModule);
checkCodegen('ios', checkIosModule);

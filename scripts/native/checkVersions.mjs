// Checks that both native projects have the version that Settings shows, that of package.json.
import { readFileSync } from 'node:fs';

const readText = file => readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8');

const VERSION_PATTERNS = {
  'ios/Paydial.xcodeproj/project.pbxproj': /MARKETING_VERSION = (.*);/g,
  'android/app/build.gradle': /versionName\W+([\d.]+)/g,
};

const { version: expectedVersion } = JSON.parse(readText('package.json'));
for (const [file, pattern] of Object.entries(VERSION_PATTERNS)) {
  const versions = [...readText(file).matchAll(pattern)].map(match => match[1]);
  if (versions.length === 0 || versions.some(version => version !== expectedVersion)) {
    throw new Error(`${file} has version "${versions}"; package.json has "${expectedVersion}".`);
  }
}
console.log(`Both projects have version ${expectedVersion}.`);

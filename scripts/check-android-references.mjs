// Checks that the classes and resources named by the manifest, the resources and the Kotlin exist.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/com/hooktile/app`;
const CLASS_REFERENCE_PATTERN = /android:name="\.([\w.]+)"/g;
// Matches @string/app_name and R.string.app_name, but no resource of Android or of a library.
const RESOURCE_REFERENCE_PATTERN = /(?:[">]@|(?<![\w.])R\.)(\w+)[/.](\w+)/g;
const VALUE_DEFINITION_PATTERN = /<(bool|color|string|style) name="(\w+)"/g;

const filePaths = readdirSync(MAIN_DIRECTORY, { recursive: true });
const sourceText = filePaths
  .filter((filePath) => /\.(kt|xml)$/.test(filePath))
  .map((filePath) => readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8'))
  .join('\n');

function findResourceIds(pattern, text) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function isClassDefined(relativeName) {
  const filePath = `${PACKAGE_DIRECTORY}/${relativeName.replaceAll('.', '/')}.kt`;
  const declaration = new RegExp(`^class ${path.basename(filePath, '.kt')}\\b`, 'm');
  return existsSync(filePath) && declaration.test(readFileSync(filePath, 'utf8'));
}

const definedResourceIds = new Set([
  ...findResourceIds(/^res\/([a-z]+)[\w-]*\/(\w+)\./gm, filePaths.join('\n')),
  ...findResourceIds(VALUE_DEFINITION_PATTERN, sourceText),
]);
const errors = [
  ...findResourceIds(RESOURCE_REFERENCE_PATTERN, sourceText)
    .filter((resourceId) => !definedResourceIds.has(resourceId))
    .map((resourceId) => `The resource ${resourceId} is not defined`),
  ...[...sourceText.matchAll(CLASS_REFERENCE_PATTERN)]
    .filter(([, relativeName]) => !isClassDefined(relativeName))
    .map(([, relativeName]) => `The manifest's class .${relativeName} is not defined`),
];

errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;

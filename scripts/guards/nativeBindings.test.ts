import path from 'node:path';

import ts from 'typescript';

import { UI_LANGUAGES } from '@/constants/languages';

import { listSourceFiles, readProjectFile } from './sourceFiles';

const KOTLIN_TYPES = { Int: 'number', Double: 'number', Boolean: 'boolean' };
const KOTLIN_FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\)[^{]*\{(?: (\w+: [\w:, ]+) ->)?/g;

const moduleFiles = listSourceFiles('modules');
const bindingPaths = moduleFiles.filter((filePath) => filePath.endsWith('Module.ts'));

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readSources(directory, extension) {
  return listSourceFiles(directory)
    .filter((filePath) => filePath.endsWith(extension))
    .map(readProjectFile)
    .join('\n');
}

function parseBinding(filePath) {
  const source = readProjectFile(filePath);
  const { statements } = ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest, true);
  const declaration = statements.find(ts.isClassDeclaration);
  const eventMap = statements.find(ts.isTypeAliasDeclaration);
  return {
    className: declaration.name.text,
    moduleName: listCaptures(source, /requireNativeModule\('(\w+)'\)/g),
    eventNames: eventMap?.type.members.map(({ name }) => name.text) ?? [],
    functions: declaration.members.map(({ name, parameters, type }) => ({
      name: name.text,
      isAsync: type.getText().startsWith('Promise<'),
      parameterTypes: parameters.map((parameter) => parameter.type.getText()),
    })),
  };
}

function parseKotlinModule(source) {
  return {
    moduleName: listCaptures(source, /\bName\("(\w+)"\)/g),
    eventNames: listCaptures(/\bEvents\(.*\)/.exec(source)?.[0] ?? '', /"(\w+)"/g),
    functions: [...source.matchAll(KOTLIN_FUNCTION_PATTERN)].map(
      ([, prefix, name, parameters]) => ({
        name,
        isAsync: prefix !== undefined,
        parameterTypes: listCaptures(parameters ?? '', /: (\w+)/g)
          .filter((type) => type !== 'Promise')
          .map((type) => KOTLIN_TYPES[type] ?? 'string'),
      }),
    ),
  };
}

describe.each(bindingPaths)('%s', (bindingPath) => {
  const { className, ...binding } = parseBinding(bindingPath);
  const kotlinSource = readProjectFile(
    moduleFiles.find((filePath) => path.basename(filePath) === `${className}.kt`),
  );

  test('declares the same name, events and function signatures as its Kotlin module', () => {
    expect(parseKotlinModule(kotlinSource)).toEqual(binding);
  });

  test('has a Kotlin class that autolinking registers', () => {
    const configPath = path.join(path.dirname(bindingPath), 'expo-module.config.json');
    const [packageName] = listCaptures(kotlinSource, /^package (.+)$/gm);

    expect(JSON.parse(readProjectFile(configPath)).android.modules).toContain(
      `${packageName}.${className}`,
    );
  });
});

describe.each([...new Set(bindingPaths.map(path.dirname))])('%s', (directory) => {
  const kotlinSource = readSources(directory, '.kt');

  test('sends exactly the events that its bindings declare', () => {
    const eventNames = bindingPaths
      .filter((bindingPath) => path.dirname(bindingPath) === directory)
      .flatMap((bindingPath) => parseBinding(bindingPath).eventNames);

    expect(new Set(listCaptures(kotlinSource, /sendEvent\(\s*"(\w+)"/g))).toEqual(
      new Set(eventNames),
    );
  });

  test('sends only properties that its bindings declare', () => {
    const propertyNames = listCaptures(readSources(directory, '.ts'), /(\w+): /g);

    expect(propertyNames).toEqual(
      expect.arrayContaining(listCaptures(kotlinSource, /"(\w+)" to /g)),
    );
  });
});

test('every UI language has the same Android string resources', () => {
  const nameLists = moduleFiles
    .filter((filePath) => filePath.endsWith('strings.xml'))
    .map((filePath) => listCaptures(readProjectFile(filePath), /<string name="(\w+)"/g));

  expect(nameLists).toEqual(UI_LANGUAGES.map(() => nameLists[0]));
});

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/ble-peripheral');

function readSources(extension) {
  return readdirSync(MODULE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => [filePath, readFileSync(path.join(MODULE_DIRECTORY, filePath), 'utf8')]);
}

/** The parser recovers from an error with an ERROR node or by inserting an empty token. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`${node.kind()} at line ${node.range().start.line + 1}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

function findNames(text, pattern) {
  return [...new Set(findMatches(text, pattern).flat())].sort();
}

function listParameterNames(parameters = '') {
  return findMatches(parameters, /(\w+): string/gi).flat();
}

const interfaceRoot = parse(
  'TypeScript',
  readFileSync(path.join(ROOT_DIRECTORY, 'src/platform/blePeripheral.ts'), 'utf8'),
).root();

/** Maps the name of each matching node in the TypeScript interface to its source text. */
function describeInterfaceMembers(kind, namePattern) {
  return Object.fromEntries(
    interfaceRoot
      .findAll({ rule: { kind, has: { field: 'name', regex: namePattern } } })
      .map((node) => [node.field('name').text(), node.text()]),
  );
}

const functionSignatures = describeInterfaceMembers('method_signature', '^(get|start|stop|send)');
const eventSignatures = describeInterfaceMembers('property_signature', '^on');
const eventNames = Object.keys(eventSignatures).sort();

describe.each([
  ['swift', '.swift', 'apple', 'BlePeripheralModule'],
  ['kotlin', '.kt', 'android', 'expo.modules.bleperipheral.BlePeripheralModule'],
])('the %s module', (language, extension, platform, className) => {
  const sources = readSources(extension);
  const code = sources.map(([, source]) => source).join('\n');

  it.each(sources)('has no syntax error in %s', (_filePath, source) => {
    expect(findSyntaxErrors(parse(language, source).root())).toEqual([]);
  });

  it.each([
    ['brace', /\}\s*$/],
    ['parenthesis', /(?<=Name\("BlePeripheral")\)/],
  ])('fails the syntax check without a closing %s', (_token, pattern) => {
    const [, source] = sources.find(([filePath]) => filePath.includes('BlePeripheralModule'));

    expect(findSyntaxErrors(parse(language, source.replace(pattern, '')).root())).not.toEqual([]);
  });

  it('has the name that TypeScript requires', () => {
    const entryPoint = readFileSync(path.join(MODULE_DIRECTORY, 'index.ts'), 'utf8');

    expect(findNames(code, /\bName\("(\w+)"\)/g)).toEqual(findNames(entryPoint, />\('(\w+)'\)/g));
  });

  it('defines the functions and parameters of the TypeScript interface', () => {
    const nativeFunctions = findMatches(code, /AsyncFunction(?:<\w+>)?\("(\w+)"\) \{(.*)/g);
    const listSignatures = (entries) =>
      entries.map(([name, text]) => `${name}(${listParameterNames(text)})`).sort();

    expect(nativeFunctions).toHaveLength(5);
    expect(listSignatures(nativeFunctions)).toEqual(
      listSignatures(Object.entries(functionSignatures)),
    );
  });

  it('declares the events of the TypeScript interface', () => {
    expect(findNames(code.match(/\bEvents\(.*/)[0], /"(\w+)"/g)).toEqual(eventNames);
  });

  it('emits each event with the fields of the TypeScript interface', () => {
    const emittedEvents = findMatches(code, /emitEvent\("(\w+)"(.*)/g).map(([name, body]) => [
      name,
      findNames(body, /"(\w+)"(?::| to )/g),
    ]);

    expect(Object.fromEntries(emittedEvents)).toEqual(
      Object.fromEntries(
        eventNames.map((name) => [name, findNames(eventSignatures[name], /[{;] (\w+):/g)]),
      ),
    );
  });

  it('is found by autolinking', () => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
    );
    const linkedModule = JSON.parse(output).modules.find(
      ({ packageName }) => packageName === 'ble-peripheral',
    );

    expect(JSON.stringify(linkedModule)).toContain(`"${className}"`);
  });
});

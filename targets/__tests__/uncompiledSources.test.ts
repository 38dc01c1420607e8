import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Only Xcode can type-check the watch's App, Adapters and Views. These tests compare their names
// with Core's declarations, in the layout that swift-format gives them.

function readSources(...directoryNames) {
  return directoryNames.flatMap((directoryName) => {
    const directory = path.join(__dirname, '../watch', directoryName);
    return readdirSync(directory, { recursive: true })
      .filter((name) => name.endsWith('.swift'))
      .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  });
}

function findAll(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Returns each top-level type and extension. */
function listTypes(sources) {
  const pattern = /^(?:\w+ )*?(protocol|struct|class|enum|extension) (\w+)(.*)\n([^]*?)^}/gm;
  return [...sources.join('').matchAll(pattern)].map(([, kind, name, header, body]) => ({
    kind,
    name,
    header,
    body,
  }));
}

function getBody(types, typeName) {
  return types
    .filter(({ name }) => name === typeName)
    .map(({ body }) => body)
    .join('');
}

const coreTypes = listTypes(readSources('Core'));
const uncompiledTypes = listTypes(readSources('App', 'Adapters', 'Views'));

/** Returns each `a.b` in body whose `a` is a Core type or a property of such a type. */
function listCoreReferences(body) {
  const properties = [...body.matchAll(/\b(?:let|var) (\w+): (\w+)/g)];
  const typeNames = new Map(properties.map(([, name, typeName]) => [name, typeName]));
  return [...body.matchAll(/(?<![\w.])(\w+)(?:\.[A-Z]\w*)*\.([a-z]\w*)/g)]
    .map(([, owner, memberName]) => ({ typeName: typeNames.get(owner) ?? owner, memberName }))
    .filter(({ typeName }) =>
      coreTypes.some(({ kind, name }) => kind !== 'extension' && name === typeName),
    );
}

test.each(['LocationSource', 'WorkoutSession', 'CadenceSource', 'PhoneLink'])(
  'the adapter of %s declares each of its members',
  (protocolName) => {
    const adapter = uncompiledTypes.find(({ header }) => header.includes(` ${protocolName}`));
    const body = getBody(uncompiledTypes, adapter.name);
    const members = findAll(
      getBody(coreTypes, protocolName),
      /^ {2}((?:var|func) .*?)(?: {.*)?$/gm,
    );

    expect(members).not.toEqual([]);
    expect(members.filter((member) => !body.includes(member))).toEqual([]);
  },
);

test('each member of Core that an uncompiled file uses exists', () => {
  const references = uncompiledTypes.flatMap(({ body }) => listCoreReferences(body));
  const isDeclared = ({ typeName, memberName }) =>
    new RegExp(`\\b(let|var|func|case( \\w+,)*) ${memberName}\\b`).test(
      getBody(coreTypes, typeName),
    );

  expect(references).toContainEqual({ typeName: 'AppViewModel', memberName: 'requestSave' });
  expect(references.filter((reference) => !isDeclared(reference))).toEqual([]);
});

test('RootView shows each screen', () => {
  expect(findAll(getBody(uncompiledTypes, 'RootView'), /case \.(\w+)/g)).toEqual(
    findAll(getBody(coreTypes, 'Screen'), /case (\w+)/g),
  );
});

import { ESLint } from 'eslint';
import eslintConfig from '../eslint.config';

const UNSUPPORTED_EXPRESSIONS = [
  '[1].toSorted()',
  'Object.groupBy([1], String)',
  'Map.groupBy([1], String)',
  'Array.fromAsync([1])',
  'Iterator.from([1])',
  'new Set([1]).values().map(String)',
  'new Map([[1, 2]]).keys().toArray()',
  "'a'.matchAll(/a/g).find(Boolean)",
];
const SUPPORTED_EXPRESSION = '[...new Set([1]).values()].map(String)';

let rejectedExpressions;

// One call for all expressions, because each call type-checks the project.
beforeAll(async () => {
  const expressions = [...UNSUPPORTED_EXPRESSIONS, SUPPORTED_EXPRESSION];
  // With CI=true, the parser would otherwise read filePath from the disk instead of the text.
  const parserOptions = { disallowAutomaticSingleRunInference: true };
  const overrideConfig = [...eslintConfig, { languageOptions: { parserOptions } }];
  const eslint = new ESLint({ overrideConfigFile: true, overrideConfig });
  const [{ messages }] = await eslint.lintText(expressions.join(';\n'), { filePath: 'index.ts' });
  rejectedExpressions = messages
    .filter(({ ruleId }) => ruleId.startsWith('es-x/'))
    .map(({ line }) => expressions[line - 1]);
});

test.each(UNSUPPORTED_EXPRESSIONS)('rejects %s, which Hermes lacks', (expression) => {
  expect(rejectedExpressions).toContain(expression);
});

test('accepts an array method that has the name of an iterator helper', () => {
  expect(rejectedExpressions).not.toContain(SUPPORTED_EXPRESSION);
});

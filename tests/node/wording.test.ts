import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

/** Words about weight or body shape, claims of a cause, treatment or result, and words that keep score. */
const BANNED_WORDS =
  /(?<!font-)\b(weigh\w*|BMI|body shape|obes\w*|overweight|fat|slim\w*|thin|calorie\w*|diet\w*|cure\w*|heal(s|ed|ing)?|treats|relie(f|ves?)|improves?|reduces?|cause[sd]|guarantee\w*|streaks?|goals?)\b/i;

/** Returns the string literals and JSX text of a source file, without its identifiers and comments. */
function listStrings(file: string) {
  const strings: string[] = [];
  function visitNode(node: ts.Node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) strings.push(node.text);
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return strings;
}

function findBannedText(texts: string[]) {
  return texts.filter((text) => BANNED_WORDS.test(text));
}

const appStrings = ['app', 'src']
  .flatMap((directory) => readdirSync(directory, { recursive: true }).map((file) => join(directory, file)))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .flatMap(listStrings);

test('the scan reads the text of screens', () => {
  expect(appStrings).toContain('Welcome to Lulltide');
});

test.each(['Track your weight', 'Heat causes swelling', 'Relieves pain'])('the scan flags %j', (text) => {
  expect(findBannedText([text])).toEqual([text]);
});

test('the app’s text has no banned word', () => {
  expect(findBannedText(appStrings)).toEqual([]);
});

test('the routine catalog has no banned word', () => {
  const lines = readFileSync('server/content/routines.toml', 'utf8').split('\n');

  expect(findBannedText(lines.filter((line) => !line.startsWith('#')))).toEqual([]);
});

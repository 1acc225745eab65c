/** Parses every Swift and Kotlin file of the project. It finds syntax errors only; types need Xcode or Gradle. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { Language, Parser, type Node } from 'web-tree-sitter';

const LANGUAGES = [
  { pattern: '*.swift', grammarPath: require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm') },
  { pattern: '*.kt', grammarPath: require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-kotlin.wasm') },
];

function listSourceFiles(pattern: string): string[] {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', pattern];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).split('\0').filter(existsSync);
}

function findInnermostError(node: Node): Node {
  const faultyChild = node.children.find((child) => child.hasError || child.isMissing);
  return faultyChild ? findInnermostError(faultyChild) : node;
}

/** Returns the first syntax error of the file at `path` as `path:line:column: text`, or `null`. */
function findSyntaxError(parser: Parser, path: string): string | null {
  const source = readFileSync(path, 'utf8');
  const rootNode = parser.parse(source)?.rootNode;
  if (!rootNode) return `${path}: the parser returned no tree`;
  if (!rootNode.hasError) return null;
  const { row, column } = findInnermostError(rootNode).startPosition;
  return `${path}:${row + 1}:${column + 1}: syntax error near "${source.split('\n')[row]?.trim()}"`;
}

async function checkNativeSyntax(): Promise<void> {
  await Parser.init();
  for (const { pattern, grammarPath } of LANGUAGES) {
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    const paths = listSourceFiles(pattern);
    const errors = paths.flatMap((path) => findSyntaxError(parser, path) ?? []);
    errors.forEach((error) => console.error(error));
    console.log(`${pattern}: ${paths.length} files, ${errors.length} with errors`);
    if (errors.length > 0) process.exitCode = 1;
  }
}

void checkNativeSyntax();

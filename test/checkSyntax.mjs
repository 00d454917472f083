// Usage: node checkSyntax.mjs LANGUAGE < SOURCE. Prints whether SOURCE has a syntax error.
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { Language, Parser } from 'web-tree-sitter';

const grammarPath = createRequire(import.meta.url).resolve(
  `tree-sitter-wasms/out/tree-sitter-${process.argv[2]}.wasm`,
);

await Parser.init();
const parser = new Parser();
parser.setLanguage(await Language.load(grammarPath));
console.log(parser.parse(await text(process.stdin)).rootNode.hasError);

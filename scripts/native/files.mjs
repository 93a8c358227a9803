import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

export const readText = path => readFileSync(path, 'utf8');

export const readJson = path => JSON.parse(readText(path));

/** The files and folders below `folder` whose path matches. */
export const find = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .map(name => `${folder}/${name.replaceAll('\\', '/')}`)
    .filter(path => pattern.test(path));

/** Both parsers forgive broken markup, which the phone toolchains do not. */
function readWellFormed(path) {
  const text = readText(path);
  const { err } = XMLValidator.validate(text);
  if (err) {
    throw new Error(`${path}:${err.line}: ${err.msg}`);
  }
  return text;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

function flatten(nodes, parent) {
  return nodes.flatMap(({ ':@': attributes = {}, ...node }) => {
    const [[tag, children]] = Object.entries(node);
    if (tag === '#text') {
      return [];
    }
    const text = children.map(child => child['#text'] ?? '').join('');
    return [{ tag, parent, attributes, text }, ...flatten(children, tag)];
  });
}

/** Every element of an XML file, as `{ tag, parent, attributes, text }`. */
export const readElements = path => flatten(parser.parse(readWellFormed(path)));

export const readPlist = path => parsePlist(readWellFormed(path));

/** Describes each of `wanted` that is not among `present`. */
export const missing = (wanted, present, describe) =>
  [...new Set(wanted)]
    .filter(item => !present.includes(item))
    .map(item => describe(item));

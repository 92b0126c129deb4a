import { isMap, isNode, parseDocument } from 'yaml';

import type { Place, Report } from '../problems';
import { lineAt } from './text';

interface YamlFields {
  fields: Record<string, unknown>;
  placeOf(path: PropertyKey[]): Place;
}

/** Every value is read as text, so that version 1.10 is not 1.1 and a note called "No" is not false. */
export function parseYaml(text: string, file: string, report: Report): YamlFields | undefined {
  const document = parseDocument(text, { schema: 'failsafe', prettyErrors: false });
  // Whatever follows a first mistake in YAML is mostly its echo.
  const [error] = document.errors;
  if (error) {
    const advice =
      error.code === 'BLOCK_AS_IMPLICIT_KEY' ? ' Put text with a colon in quotes.' : '';
    const place = { file, line: lineAt(text, error.pos[0]) };
    report('error', place, `This is not valid YAML: ${error.message}.${advice}`);
    return undefined;
  }
  if (!isMap(document.contents) && document.toJS()) {
    report('error', { file }, 'Expected lines of the form "name: value".');
    return undefined;
  }
  return {
    fields: document.toJS() || {},
    placeOf(path) {
      const node = document.getIn(path, true);
      const line = lineAt(text, (isNode(node) && node.range?.[0]) || 0);
      return { file, line, column: path.join('.') };
    },
  };
}

import { decode } from 'saxen';
import { cellKey, type CellMarks, fileRefusal, MAX_LINES } from './sheet';
import { parserFor, readParts, type XmlReader } from './workbook-xml';

const BUILT_IN_PERCENT_FORMATS = ['9', '10'];
const MAX_MARKS = 5 * MAX_LINES;

function keyOf(address = ''): number {
  const [, letters = '', row] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const column = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
  return cellKey(Number(row), column - 1);
}

/** A % that is quoted or escaped is only printed, and does not scale the number. */
const scalesByHundred = (format: string): boolean =>
  format.replace(/"[^"]*"|[\\_*].|\[[^[\]]*\]/g, '').includes('%');

interface Layout {
  /** In the workbook's order. A sheet that is only a chart has an empty one. */
  sheetPaths: string[];
  /** By a cell's style number. */
  isPercent: boolean[];
}

export async function readLayout(bytes: Buffer): Promise<Layout> {
  const sheetIds: (string | undefined)[] = [];
  const paths = new Map<string | undefined, string>();
  const percentFormats = new Set<string | undefined>(BUILT_IN_PERCENT_FORMATS);
  const isPercent: boolean[] = [];
  let section = '';

  const workbook: XmlReader['open'] = (tag, attributes) => {
    // The workbook reader honours Excel's "1" but not LibreOffice's "true", and would give every date four years early.
    if (tag === 'workbookPr' && attributes().date1904 === 'true')
      throw fileRefusal('This workbook counts its dates from 1904. Save it as CSV.');
    if (tag === 'sheet')
      sheetIds.push(Object.entries(attributes()).find(([name]) => name.endsWith(':id'))?.[1]);
  };
  const links: XmlReader['open'] = (_tag, attributes) => {
    const { Id, Type, Target = '' } = attributes();
    if (Type?.endsWith('/worksheet'))
      paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
  };
  const styles: XmlReader['open'] = (tag, attributes) => {
    if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(tag)) section = tag;
    const { numFmtId, formatCode = '' } = attributes();
    if (section === 'numFmts' && scalesByHundred(decode(formatCode))) percentFormats.add(numFmtId);
    if (section === 'cellXfs' && tag === 'xf') isPercent.push(percentFormats.has(numFmtId));
  };
  await readParts(
    bytes,
    new Map([
      ['xl/workbook.xml', parserFor({ open: workbook })],
      ['xl/_rels/workbook.xml.rels', parserFor({ open: links })],
      ['xl/styles.xml', parserFor({ open: styles })],
    ]),
  );
  return { sheetPaths: sheetIds.map((id) => paths.get(id) ?? ''), isPercent };
}

function markingReader({ isPercent }: Layout, marks: CellMarks): XmlReader {
  let cell: Record<string, string | undefined> = {};
  let [inValue, hasValue, hasFormula] = [false, false, false];
  return {
    open(tag, attributes) {
      inValue = tag === 'v' || tag === 't';
      hasFormula ||= tag === 'f';
      if (tag !== 'c') return;
      cell = attributes();
      hasValue = hasFormula = false;
    },
    text: () => void (hasValue ||= inValue),
    close(tag) {
      inValue = false;
      if (tag !== 'c') return;
      const { r: address, s: style = 0, t: type = 'n' } = cell;
      if (type === 'e' || (hasFormula && !hasValue && type !== 'str')) marks.set(keyOf(address), 'failed');
      else if (type === 'n' && hasValue && isPercent[Number(style)]) marks.set(keyOf(address), 'percent');
      if (marks.size > MAX_MARKS)
        throw fileRefusal('This workbook has too many percentages or errors. Save its loans as CSV.');
    },
  };
}

/** For each sheet, in the workbook's order. */
export async function findCellMarks(bytes: Buffer, layout: Layout): Promise<CellMarks[]> {
  const sheets = layout.sheetPaths.map((path): [string, CellMarks] => [path, new Map()]);
  await readParts(
    bytes,
    new Map(sheets.map(([path, marks]) => [path, parserFor(markingReader(layout, marks))])),
  );
  return sheets.map(([, marks]) => marks);
}

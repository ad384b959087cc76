import { decode } from 'saxen';
import { MAX_FILLED_ROWS, workbookTooLarge } from './sheet';
import { parserFor, readParts, type XmlReader } from './workbook-xml';

type Format = 'percent' | 'date' | 'plain';

/** What a sheet's cells refer to. */
export interface Layout {
  sheetPaths: Set<string>;
  /** By a cell's style number. */
  formats: Format[];
  sharedTexts: string[];
  countsFrom1904: boolean;
}

const MAX_SHARED_TEXTS = 50 * MAX_FILLED_ROWS;

/** The formats that a workbook uses without describing them (ECMA-376, 18.8.30). */
function builtInFormat(id: string): Format {
  if (/^(9|10)$/.test(id)) return 'percent';
  return /^(1[4-7]|2[27-9]|3[0-6]|5[0-8])$/.test(id) ? 'date' : 'plain';
}

function formatOf(code: string): Format {
  // What is quoted, escaped or in brackets is only printed, and does not change the number.
  const signs = code.replace(/"[^"]*"|[\\_*].|\[[^[\]]*\]/g, '');
  if (signs.includes('%')) return 'percent';
  return /[dy]|mmm/i.test(signs) && !/[#?]|0(?<!s\.0+)/i.test(signs) ? 'date' : 'plain';
}

/** Gathers the text of each `holder`, which may come in several runs and with a guide to its pronunciation. */
export function textReader(holder: string, take: (text: string) => void): Required<XmlReader> {
  let [text, inText, inGuide] = ['', false, false];
  return {
    open(tag) {
      inText = (tag === 't' || tag === 'v') && !inGuide;
      inGuide ||= tag === 'rPh';
    },
    text(piece) {
      if (inText) text += piece;
    },
    close(tag) {
      inText = false;
      if (tag === 'rPh') inGuide = false;
      if (tag !== holder) return;
      take(text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))));
      text = '';
    },
  };
}

export async function readLayout(bytes: Buffer, signal?: AbortSignal): Promise<Layout> {
  const layout: Layout = { sheetPaths: new Set(), formats: [], sharedTexts: [], countsFrom1904: false };
  const described = new Map<string, Format>();
  let section = '';

  const workbook: XmlReader['open'] = (tag, attributes) => {
    if (tag === 'workbookPr') layout.countsFrom1904 ||= /^(1|true)$/.test(attributes().date1904 ?? '');
  };
  const links: XmlReader['open'] = (_tag, attributes) => {
    const { Type, Target = '' } = attributes();
    if (Type?.endsWith('/worksheet'))
      layout.sheetPaths.add(Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
  };
  const styles: XmlReader['open'] = (tag, attributes) => {
    if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(tag)) section = tag;
    const { numFmtId = '', formatCode = '' } = attributes();
    if (section === 'numFmts') described.set(numFmtId, formatOf(decode(formatCode)));
    if (section === 'cellXfs' && tag === 'xf')
      layout.formats.push(described.get(numFmtId) ?? builtInFormat(numFmtId));
  };
  const texts = textReader('si', (text) => {
    if (layout.sharedTexts.push(text) > MAX_SHARED_TEXTS) throw workbookTooLarge();
  });
  const readers = new Map([
    ['xl/workbook.xml', parserFor({ open: workbook })],
    ['xl/_rels/workbook.xml.rels', parserFor({ open: links })],
    ['xl/styles.xml', parserFor({ open: styles })],
    ['xl/sharedStrings.xml', parserFor(texts)],
  ]);
  await readParts(bytes, readers, signal);
  if (layout.sheetPaths.size === 0) throw new Error('The workbook names no sheet');
  return layout;
}

import { REPORT_LINK_DAYS } from '../../report';
import { counted, groupDigits } from '../../text';
import type { CsvValue } from '../csv-text';
import { CSV_ONLY, type ReportScope, type ReportSection } from './scope';

/** A longer table is for a spreadsheet, not for paper. */
const MOST_PAGE_ROWS = 2_000;

class Markup {
  constructor(readonly text: string) {}
}

function toMarkup(value: CsvValue | Markup | Markup[]): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself made by this tag. */
function markup(parts: TemplateStringsArray, ...values: (CsvValue | Markup | Markup[])[]): Markup {
  return new Markup(parts.reduce((text, part, n) => text + toMarkup(values[n - 1]) + part));
}

const STYLE = new Markup(`
:root { color-scheme: light; font: 15px/1.45 Inter, system-ui, sans-serif; color: #000a14; background: #fff }
body { max-width: 78rem; margin: 0 auto; padding: 1.5rem 1rem 3rem }
header { border-bottom: 3px solid #0159cc; padding-bottom: .75rem }
h1 { margin: 0; font-size: 1.8rem; overflow-wrap: anywhere }
h2 { margin: 2rem 0 0; font-size: 1.2rem }
p { margin: .25rem 0 }
a { color: #0150b8 }
time { white-space: nowrap }
.soft { color: #40607f }
nav ul { display: grid; grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr)); gap: .5rem; padding: 0; list-style: none }
nav a { display: block; height: 100%; box-sizing: border-box; padding: .5rem .75rem; border: 1px solid #c0d0e0; border-radius: 12px; color: inherit; text-decoration: none }
nav b { display: block; font-size: 1.3rem }
.download { display: inline-block; padding: .75rem 0 }
.scroll { overflow-x: auto }
table { width: 100%; border-collapse: collapse; font-size: .87rem; font-variant-numeric: tabular-nums }
th, td { padding: .35rem .5rem; border-bottom: 1px solid #c0d0e0; text-align: left; vertical-align: top }
th { background: #e2ebf4 }
td { white-space: pre }
td.long { min-width: 11rem; white-space: pre-line; overflow-wrap: anywhere }
@page { size: landscape; margin: 12mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt system-ui, sans-serif } }
@media print {
  :root { font-size: 9pt }
  body { max-width: none; padding: 0 }
  .download { display: none }
  .scroll { overflow: visible; margin-top: .4rem }
  h2, section > p { break-after: avoid }
  td.long { min-width: 7rem }
  tr { break-inside: avoid }
}`);

/** Codes, dates and labels stay on one line. */
const UNBROKEN_CHARACTERS = 18;

function cell(value: CsvValue): Markup {
  return String(value ?? '').length > UNBROKEN_CHARACTERS
    ? markup`<td class="long">${value}</td>`
    : markup`<td>${value}</td>`;
}

const totalOf = ({ total, rows }: ReportSection): number => total ?? rows.length;

function tableOf({ title, columns }: ReportSection, rows: CsvValue[][]): Markup {
  const onPage = <Value>(values: Value[]): Value[] =>
    values.filter((_, n) => !columns[n]!.startsWith(CSV_ONLY));
  return markup`<div class="scroll" role="group" aria-label="${title}" tabindex="0"><table>
<thead><tr>${onPage(columns).map((heading) => markup`<th scope="col">${heading}</th>`)}</tr></thead>
<tbody>${rows.map((row) => markup`<tr>${onPage(row).map(cell)}</tr>\n`)}</tbody></table></div>`;
}

function sectionOf(section: ReportSection, linkPath: string): Markup {
  const { name, title, about, csvOnly } = section;
  const [total, rows] = [totalOf(section), csvOnly ? [] : section.rows.slice(0, MOST_PAGE_ROWS)];
  let extent = total === 0 ? 'None in this range.' : '';
  if (rows.length < total) {
    extent = `${csvOnly ? 'Not listed on this page' : `This page lists the first ${groupDigits(rows.length)}`}: the CSV file has ${counted(total, 'row')}.`;
  }
  return markup`<section id="${name}"><h2>${title}</h2>
<p><span class="soft">${about}</span> <b>${extent}</b></p>
<a class="download" href="${linkPath}/${name}.csv" download>Download ${name}.csv</a>
${rows.length > 0 ? tableOf(section, rows) : ''}</section>\n`;
}

/** A page that needs nothing else: no script, font or picture. */
export function reportPage(
  scope: ReportScope,
  sections: ReportSection[],
  made: { at: string; by: string; linkPath: string },
): string {
  const { circuit, from, to } = scope;
  const contents = sections.map(
    (section) =>
      markup`<li><a href="#${section.name}"><b>${groupDigits(totalOf(section))}</b>${section.title}</a></li>`,
  );
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${circuit.name}: history from ${from} to ${to}</title><style>${STYLE}</style></head>
<body><header><h1>${circuit.name}</h1>
<p><b>History from <time>${from}</time> to <time>${to}</time></b>${circuit.isSample ? ' · A sample circuit, with synthetic records' : ''}</p>
<p class="soft">Made ${scope.moment(made.at)} by ${scope.person(made.by)}. Days and times are in ${circuit.timeZone}.
This report never changes. Its link lasts ${REPORT_LINK_DAYS} days, so print it or save its files to keep it.</p></header>
<nav aria-label="Contents"><ul>${contents}</ul></nav>
<main>${sections.map((section) => sectionOf(section, made.linkPath))}</main></body></html>
`.text;
}

export const CLOSED_REPORT_PAGE = markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Report not available</title><style>${STYLE}</style></head>
<body><main><h1>This report is not available</h1>
<p>Its link has expired, was revoked, or is incomplete. Ask an Admin of the circuit for a new one.</p></main></body></html>
`.text;

/** Black and grey only. Layout is by table and inline block, which paginate in every WebView. */
export const PRINT_STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #000; font: 10pt/1.4 Inter, Helvetica, Arial, sans-serif; }
h1, h2, p, figure { margin: 0; }
h1, h2, p { overflow-wrap: anywhere; }
h1 { font-size: 20pt; line-height: 1.2; }
h2 { font-size: 12pt; }
header { padding-bottom: 10px; border-bottom: 2px solid #000; }
header p { margin-top: 3px; }
section { padding: 10px 0; border-bottom: 1px solid #999; break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td { padding: 0; vertical-align: top; }
figure { display: inline-block; margin: 6px 8px 0 0; vertical-align: top; }
figure > svg { display: block; width: 100%; }
figcaption, .details { color: #333; font-size: 9pt; }
.time { width: 84px; font-variant-numeric: tabular-nums; }
.notes { margin-top: 4px; white-space: pre-wrap; }
.side figure { margin: 0 0 0 12px; }
.legend { border-bottom: 0; }
.legend span { display: inline-block; margin: 4px 14px 0 0; white-space: nowrap; }
.legend span > svg { width: 33px; height: 24px; margin-right: 4px; vertical-align: middle; }
`;

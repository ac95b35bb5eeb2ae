import { html } from './markup';

// Only system fonts: the print web view loads no asset. No letter-spacing: it splits Devanagari.
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 40pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #000;
    /* The page box would clip half of a collapsed table border. */
    padding: 0 1px;
    font:
      13px/1.45 'Times New Roman',
      'Noto Serif',
      serif;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section + section {
    page-break-before: always;
  }
  header {
    border-bottom: 1px solid #000;
    margin-bottom: 12px;
    padding-bottom: 8px;
    text-align: center;
  }
  h1 {
    font-size: 20px;
    text-transform: uppercase;
  }
  h2 {
    font-size: 14px;
    margin: 16px 0 6px;
    page-break-after: avoid;
    text-transform: uppercase;
  }
  table {
    border-collapse: collapse;
    width: 100%;
  }
  tr,
  footer {
    page-break-inside: avoid;
  }
  th,
  td {
    overflow-wrap: anywhere;
    text-align: left;
    vertical-align: top;
  }
  .notice {
    border: 1px dashed #000;
    font-weight: bold;
    margin-bottom: 12px;
    padding: 6px 8px;
    text-align: center;
  }
  .identity th,
  .identity td {
    padding: 2px 0;
  }
  .identity th {
    width: 140px;
  }
  .grid + .grid {
    margin-top: 8px;
  }
  .grid th,
  .grid td {
    border: 1px solid #333;
    padding: 2px 8px;
  }
  .grid th {
    background: #f2f2f2;
  }
  .rows td {
    border-left: 0;
    border-right: 0;
  }
  .rows td:first-child {
    border-left: 1px solid #333;
    width: 38%;
  }
  .rows td:last-child {
    border-right: 1px solid #333;
    width: 20%;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .total {
    background: #f2f2f2;
    font-weight: bold;
  }
  .net {
    font-size: 16px;
  }
  .summary {
    font-size: 12.5px;
  }
  .summary thead th {
    white-space: nowrap;
  }
  .summary td {
    vertical-align: middle;
  }
  .location {
    page-break-after: avoid;
  }
  .period {
    min-width: 110px;
  }
  .signature-cell {
    height: 34px;
    min-width: 130px;
    width: 22%;
  }
  footer {
    margin-top: 20px;
    page-break-before: avoid;
  }
  .signatures {
    display: flex;
    gap: 28px;
    margin-top: 52px;
  }
  .signatures p {
    border-top: 1px solid #000;
    flex: 2;
    font-size: 12px;
    padding-top: 4px;
  }
  .signatures p:last-child {
    flex: 1;
  }
</style>`;

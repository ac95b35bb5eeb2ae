import { createPayslipSource, DOCUMENT_OPTIONS } from '../../../test/payslipSources';
import { buildSummarySheet } from './buildSummarySheet';

function createLocatedSource(location, options = {}) {
  return createPayslipSource({ helper: { id: `helper-at-${location}`, location }, ...options });
}

test('spellings of one location share a total', () => {
  const { groups } = buildSummarySheet(
    [createLocatedSource('Flat 2'), createLocatedSource('flat 2')],
    DOCUMENT_OPTIONS,
  );

  expect(groups).toMatchObject([{ title: 'Flat 2', totals: [{ net: '₹30,000.00' }] }]);
});

test('locations are in natural order, with no location last', () => {
  const sources = [
    createLocatedSource(null),
    createLocatedSource('Flat 10'),
    createLocatedSource('Flat 2'),
  ];

  const { groups } = buildSummarySheet(sources, DOCUMENT_OPTIONS);

  expect(groups.map((group) => group.title)).toEqual(['Flat 2', 'Flat 10', 'No location']);
});

test('each currency has its own total', () => {
  const sources = [
    createLocatedSource('Shop'),
    createLocatedSource('shop', { currency: 'EUR' }),
    createLocatedSource('SHOP'),
  ];

  expect(buildSummarySheet(sources, DOCUMENT_OPTIONS).groups[0].totals).toEqual([
    { net: '₹30,000.00', due: '₹30,000.00' },
    { net: '€15,000.00', due: '€15,000.00' },
  ]);
});

test('a sheet of open periods has one provisional notice', () => {
  const sheet = buildSummarySheet(
    [createLocatedSource('Shop'), createLocatedSource('Yard')],
    DOCUMENT_OPTIONS,
  );

  expect(sheet.provisionalNotice).toBe(
    'Provisional: these periods are not closed, so the amounts may change.',
  );
});

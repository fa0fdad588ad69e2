import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal, createResponse } from '../../../test/fakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const NO_COUNTS = {
  in_review_count: 0,
  open_count: 0,
  rejected_count: 0,
  exported_count: 0,
  changed_count: 0,
};
const tapline = { ...NO_COUNTS, key: 'tapline', name: 'Tapline Crew', row_count: 2, minutes: 905 };
const ownStaff = { ...NO_COUNTS, key: 'none', name: 'Own staff', row_count: 1, minutes: 60 };

const row = {
  id: 'entry',
  name: 'Zoë <b>late</b>',
  company_id: 'tapline',
  company: 'Tapline Crew',
  role: 'Bartender',
  post: 'Harbour Bar',
  day: '2027-07-08',
  clock_in: '2027-07-08T16:00:00Z',
  clock_out: '2027-07-08T23:05:00Z',
  minutes: 425,
  status: 'approved',
};

function renderExport({ preview, routes, ...options } = {}) {
  return renderApp({
    appRole: 'hours_checker',
    route: 'Export',
    routes: {
      'GET /export/preview': {
        from: '2027-07-05',
        to: '2027-07-09',
        file_stem: 'hours',
        companies: [tapline, ownStaff],
        unsynced_kiosks: [],
        recent_exports: [],
        ...preview,
      },
      'GET /export': createResponse(200, 'name,company', {
        'Content-Type': 'text/csv; charset=utf-8',
        'Content-Disposition': 'attachment; filename="hours.csv"',
      }),
      'GET /export/rows': { items: [row] },
      ...routes,
    },
    ...options,
  });
}

const getExportQuery = (api) => api.listRequests('GET /export')[0].query;

describe('export', () => {
  test('the default is a CSV of all approved hours, which is shared', async () => {
    const { api, services } = await renderExport();

    await pressControl('Export and share');

    expect(getExportQuery(api)).toEqual({
      project_id: 'project',
      from: '2027-07-05',
      to: '2027-07-09',
      approvedOnly: 'true',
      format: 'csv',
      delimiter: 'comma',
    });
    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'hours.csv', mimeType: 'text/csv' }),
    );
  });

  test('an unchecked company leaves the totals and the file', async () => {
    const { api } = await renderExport();

    await pressControl(/Tapline Crew/, 'checkbox');
    await pressControl('Export and share');

    expect(screen.getByText('1 row · 1h 00m')).toBeVisible();
    expect(getExportQuery(api).companies).toBe('none');
  });

  test('without a company nothing can be exported', async () => {
    await renderExport();

    await pressControl('Clear');

    expect(screen.getByText('Select at least one company.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
  });

  test('the format is remembered after a restart', async () => {
    const { navigateTo, restartApp } = await renderExport();
    await pressControl('Excel', 'radio');

    await restartApp();
    await navigateTo('Export');

    expect(screen.getByText('hours.xlsx')).toBeVisible();
  });

  test('a first day after the last day moves the last day', async () => {
    const { api } = await renderExport();

    await fillField('From', '2027-07-11');

    const { query } = api.listRequests('GET /export/preview').at(-1);
    expect(query).toMatchObject({ from: '2027-07-11', to: '2027-07-11' });
  });

  test('the switch says what is left out, and what is included when it is off', async () => {
    await renderExport({
      preview: { companies: [{ ...tapline, in_review_count: 3, rejected_count: 1 }] },
    });
    expect(screen.getByText('Leaves out 3 entries not yet approved, 1 rejected')).toBeVisible();

    fireEvent(screen.getByLabelText('Approved only'), 'valueChange', false);
    await advanceTime();

    expect(screen.getByText(/^Includes 3 entries .* add no minutes\.$/)).toBeVisible();
  });

  test('rows that were exported before need a confirmation', async () => {
    const { api } = await renderExport({
      preview: { companies: [{ ...tapline, exported_count: 2, changed_count: 1 }] },
    });

    await pressControl('Export and share');
    expect(api.listRequests('GET /export')).toHaveLength(0);
    expect(
      screen.getByText('2 rows were exported before. 1 entry changed since its export.'),
    ).toBeOnTheScreen();

    await pressControl('Export anyway');
    expect(api.listRequests('GET /export')).toHaveLength(1);
  });

  test('an export by a colleague after the screen loaded needs a confirmation', async () => {
    const company = { ...tapline };
    const { api } = await renderExport({ preview: { companies: [company] } });
    company.exported_count = 2;
    expect(screen.queryByText(/exported before/)).not.toBeOnTheScreen();

    await pressControl('Export and share');

    expect(screen.getByText('2 rows were exported before.')).toBeOnTheScreen();
    expect(api.listRequests('GET /export')).toHaveLength(0);
  });

  test('an unsynced kiosk is named with its queue', async () => {
    const kiosk = { display_name: 'Gate', last_sync_at: '2027-07-09T13:56:00Z', queue_length: 4 };

    await renderExport({ preview: { unsynced_kiosks: [kiosk] } });

    expect(screen.getByText('Gate: 4 taps waiting, last synced 2 hours ago')).toBeVisible();
  });

  test("a refused export shows the server's message and shares nothing", async () => {
    const { services } = await renderExport({
      routes: { 'GET /export': createRefusal(422, 'too_many_rows', 'Choose fewer days.') },
    });

    await pressControl('Export and share');

    expect(screen.getByText('Choose fewer days.')).toBeVisible();
    expect(services.files.shareFile).not.toHaveBeenCalled();
  });

  test('days without hours show the empty state', async () => {
    await renderExport({ preview: { companies: [] } });

    expect(screen.getByText('No hours on these days')).toBeVisible();
  });
});

describe('printing', () => {
  test('the hours are in project time, with markup shown as typed', async () => {
    const { services } = await renderExport();

    await pressControl('Print');

    const [html] = services.printer.printHtml.mock.calls[0];
    expect(html).toContain('18:00–01:05 +1');
    expect(html).toContain('Zoë &lt;b&gt;late&lt;/b&gt;');
  });

  test('a failed print asks for a printer and offers a retry', async () => {
    const { services } = await renderExport();
    services.printer.printHtml.mockRejectedValueOnce(new Error('no print service'));

    await pressControl('Print');
    expect(screen.getByText('Connect a USB printer and retry')).toBeOnTheScreen();

    await pressControl('Try again');
    expect(services.printer.printHtml).toHaveBeenCalledTimes(2);
  });

  test("a failed read shows the server's message instead of the printer's", async () => {
    await renderExport({
      routes: { 'GET /export/rows': createRefusal(422, 'too_many_rows', 'Choose fewer days.') },
    });

    await pressControl('Print');

    expect(screen.getByText('Choose fewer days.')).toBeOnTheScreen();
  });

  test('a phone says what to do when its print dialog finds no printer', async () => {
    const sharePdf = jest.fn();
    await renderExport({ prepareServices: ({ printer }) => Object.assign(printer, { sharePdf }) });

    await pressControl('Print');

    expect(screen.getByText(/Connect a USB printer and retry/)).toBeOnTheScreen();
  });

  test('a phone also offers a PDF', async () => {
    const sharePdf = jest.fn(async () => {});
    await renderExport({ prepareServices: ({ printer }) => Object.assign(printer, { sharePdf }) });

    await pressControl('Print');
    await pressControl('Share as PDF');

    expect(sharePdf).toHaveBeenCalledWith(expect.stringContaining('Harbour Bar'), 'Hours');
  });
});

import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createPage } from '../../../test/fixtures';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { chooseOption, openScreen, zoe } from '../../../test/userFixtures';

describe('invitations and badges', () => {
  const onboarding = {
    person_count: 3,
    sign_in_counts: { invitation_queued: 3 },
    badge_count: 1,
    missing_badge_count: 0,
    is_mail_delayed: true,
    mail_error: 'connection refused',
  };

  test('delayed mail is shown with its cause', async () => {
    await openScreen('Onboarding', undefined, { 'GET /onboarding': onboarding });

    expect(screen.getByText(/Last error: connection refused/)).toBeOnTheScreen();
  });

  test('a company without people is named, and its filter can be cleared', async () => {
    await openScreen('Onboarding', undefined, {
      'GET /onboarding': ({ query }) => ({ ...onboarding, person_count: query.company ? 0 : 3 }),
    });

    await chooseOption('Company', 'Tapline Crew');
    expect(screen.getByText('Filtered by Tapline Crew.')).toBeOnTheScreen();
    await pressControl('Clear filters');

    expect(screen.getByText('Invitations')).toBeOnTheScreen();
  });

  test('a badge sheet has a QR code and shows markup as typed', async () => {
    const { services } = await openScreen('Onboarding', undefined, {
      'GET /onboarding': onboarding,
      'GET /users': createPage([{ ...zoe, display_name: '<b>late</b>' }]),
    });

    await pressControl('Print 1 badge');

    const [sheet] = services.printer.printHtml.mock.calls[0];
    expect(sheet).toContain('&lt;b&gt;late&lt;/b&gt;');
    expect(sheet).toMatch(/<path[^>]+d="M0 0\.5h7/);
  });
});

describe('import', () => {
  const result = {
    rows: [
      { row_number: 2, outcome: 'new', display_name: 'Sem de Boer' },
      {
        row_number: 3,
        outcome: 'error',
        display_name: 'Jan Smit',
        error: { column: 'Badge', message: 'This badge code is also in row 2.' },
      },
      { row_number: 4, outcome: 'new', display_name: 'Inès Müller', needs_name_check: true },
    ],
    new_companies: [],
    ignored_columns: [],
    ignored_sheets: [],
  };

  async function chooseList(routes) {
    const app = await openScreen('UserImport', undefined, routes);
    app.services.files.pickDocument.mockResolvedValue({ name: 'crew.csv', size: 9, file: 'rows' });
    await pressControl('Choose file');
    return app;
  }

  test('the preview lists accented names of a non-Unicode file first, then errors', async () => {
    await chooseList({ 'POST /users/import': result });

    const names = screen.getAllByText(/^(Sem|Jan|Inès) /).map((text) => text.props.children);

    expect(names).toEqual(['Inès Müller', 'Jan Smit', 'Sem de Boer']);
  });

  test("a running import shows the server's progress", async () => {
    const { api } = await chooseList({
      'POST /users/import': result,
      'GET /users/import/progress': { saved_count: 1, total_count: 2 },
    });
    delete api.routes['POST /users/import'];

    await pressControl('Import 2 people');
    await advanceTime(600);

    expect(screen.getByLabelText('people imported')).toHaveAccessibilityValue({ now: 1, max: 2 });
  });

  test('a failure of the file picker is shown', async () => {
    const { services } = await openScreen('UserImport');
    services.files.pickDocument.mockRejectedValue(new Error('the document could not be copied'));

    await pressControl('Choose file');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test('an unreadable file shows the cause', async () => {
    const refusal = createRefusal(422, 'unreadable_file', 'The file is empty.');

    await chooseList({ 'POST /users/import': refusal });

    expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
  });
});

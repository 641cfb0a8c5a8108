import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openPage, press, scenario } from '../../test/launchApp';
import { common, navigation } from '../locales/en/common';
import { navigationRef } from '../navigation/navigationRef';
import { PAGE_PATHS } from '../navigation/routes';
import { TABS_BY_ROLE } from '../navigation/tabs';

jest.setTimeout(240_000);

const FAILURE_TITLES = new RegExp(`${common.crashTitle}|${common.failedTitle}`);

/** A phone throws on text outside `<Text>`, which the web build draws. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listBareStrings);
}

async function expectRendered(routeName) {
  // `toHaveLength` would print each element's whole fiber tree on every failed poll.
  await waitFor(() => expect(screen.queryAllByLabelText(common.loading).length).toBe(0));
  expect({
    routeName: navigationRef.getCurrentRoute().name,
    failureCount: screen.queryAllByText(FAILURE_TITLES).length,
    bareStrings: [screen.toJSON()].flat().flatMap(listBareStrings),
  }).toEqual({ routeName, failureCount: 0, bareStrings: [] });
}

function listPages(role) {
  return Object.keys(PAGE_PATHS).filter(
    (name) => (PAGE_PATHS[name].match(/^(operator|admin)\//)?.[1] ?? 'traveller') === role,
  );
}

let userIds;
let params;

beforeAll(async () => {
  const booking = await scenario.createBooking({ status: 'confirmed' });
  const { id: bookingId, travellerId, operatorId, listingId, departureId } = booking;
  const { threadId } = await scenario.callAction(travellerId, 'account.openThread', { bookingId });
  const adminId = await scenario.createAccount({ role: 'admin' });
  userIds = { traveller: travellerId, operator: operatorId, admin: adminId };
  params = { bookingId, operatorId, listingId, departureId, threadId };
});

describe.each(Object.keys(TABS_BY_ROLE))('signed in as %s', (role) => {
  beforeEach(() => launchApp(userIds[role]));

  test('every tab renders with native components', async () => {
    for (const name of TABS_BY_ROLE[role]) {
      await press(new RegExp(`^${navigation.tabs[name]}`), 'tab');
      await expectRendered(name);
    }
  });

  test('every page renders with native components', async () => {
    for (const name of listPages(role)) {
      openPage(name, params);
      await expectRendered(name);
      act(() => navigationRef.goBack());
    }
  });
});

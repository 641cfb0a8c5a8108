import { fromLocalDate } from '@goreto/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, openPage, press, scenario } from '../../../test/launchApp';

test('a date picked at 00:30 is stored as that day', async () => {
  const pickedDate = new Date(new Date().getFullYear() + 1, 2, 14, 0, 30);
  const listing = await scenario.createListing();
  await launchApp(listing.operatorId);
  openPage('AddDepartures', { listingId: listing.id });
  await press(/^Date/);
  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, pickedDate);
  if (Platform.OS === 'ios') await press('Done');
  await press('Save dates');
  await screen.findByText('1 date added.');

  expect(await scenario.listRecords('departures', { listingId: listing.id })).toMatchObject([
    { startDate: fromLocalDate(pickedDate) },
  ]);
});

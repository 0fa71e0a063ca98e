import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../device/testDevice';
import { createFakeApi } from '../fakeApi';
import { press } from './inventory';
import { renderApp } from './renderApp';

/** Starts the app on Leads, with one lead about a vehicle that `colleague` added. */
export async function openLeads(
  fields = {},
  { role = 'sales', missingApps = [] } = {},
) {
  const fake = createFakeApi();
  const colleague = fake.addMember('owner');
  const { session } = fake.addMember(role, {
    dealership: colleague.dealership,
  });
  const vehicle = await colleague.addVehicle();
  const lead = await colleague.addLead({ vehicleId: vehicle.id, ...fields });
  const device = createTestDevice({ missingApps });
  const delays = [];

  function adapter(config) {
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    const delay = delays.find(
      ({ matching, times }) => times > 0 && matching.test(requestLine),
    );
    if (delay) {
      delay.times--;
    }
    return fake.adapter(config).finally(() => delay?.released);
  }

  await renderApp({ adapter, session, device });
  await press(/^Leads/, 'tab');
  await screen.findByTestId('lead-row');
  return {
    fake,
    device,
    getActivityTypes: async () =>
      (await colleague.get(`/leads/${lead.id}/activities`)).body.items.map(
        ({ type }) => type,
      ),
    /** Withholds the matching responses until the returned function is called. */
    delayResponses({ matching = /./, times = Infinity } = {}) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      delays.push({ matching, times, released });
      return release;
    },
  };
}

export async function openLead(fields?, member?) {
  const app = await openLeads(fields, member);
  fireEvent.press(screen.getByTestId('lead-row'));
  await screen.findByText('Lead added');
  return app;
}

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../device/testDevice';
import { createFakeApi } from '../fakeApi';
import { press } from './inventory';
import { renderApp } from './renderApp';

/** Starts the app on Leads, with one lead, Dana's, about a car that `colleague` added. */
export async function openLeads(
  fields = {},
  { role = 'sales', missingApps = [] } = {},
) {
  const fake = createFakeApi();
  const colleague = fake.addMember('owner');
  const { session } = fake.addMember(role, {
    dealership: colleague.dealership,
  });
  const car = await colleague.addVehicle();
  const lead = await colleague.addLead({ vehicleId: car.id, ...fields });
  const device = createTestDevice({ missingApps });
  const gate = { held: undefined };
  const adapter = async config => {
    await gate.held;
    return fake.adapter(config);
  };

  await renderApp({ adapter, session, device });
  await press(/^Leads/, 'tab');
  await screen.findByTestId('lead-row');
  return {
    fake,
    device,
    logged: async () =>
      (await colleague.get(`/leads/${lead.id}/activities`)).body.items.map(
        ({ type }) => type,
      ),
    /** Leaves every request unanswered until the returned function is called. */
    stall() {
      let release;
      gate.held = new Promise(resolve => (release = resolve));
      return release;
    },
  };
}

export async function openLead(fields?, member?) {
  const opened = await openLeads(fields, member);
  fireEvent.press(screen.getByTestId('lead-row'));
  await screen.findByText('Lead added');
  return opened;
}

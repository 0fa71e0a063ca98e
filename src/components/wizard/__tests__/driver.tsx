import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderApp } from '../../../../test/app/renderApp';
import { createFakeApi } from '../../../../test/fakeApi';
import { UNKNOWN_SPECS } from '@lotlight/domain/vehicle';

export const DURANGO = '1C4RDJDG2KC812376';

const option = (trim, engine) => ({
  model: 'Durango',
  trim,
  specs: { ...UNKNOWN_SPECS, body: 'SUV', engine },
  choices: { drive: ['RWD', 'AWD'] },
});

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A step's buttons ignore touches for a moment after it appears.
  for (let view = control; view; view = view.parent) {
    if (StyleSheet.flatten(view.props.style)?.pointerEvents === 'none') {
      await waitFor(() =>
        expect(view).not.toHaveStyle({ pointerEvents: 'none' }),
      );
    }
  }
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openWizard(role = 'manager') {
  const fake = createFakeApi();
  const member = fake.addMember(role);
  fake.vinSpecs[DURANGO] = {
    year: 2019,
    make: 'Dodge',
    options: [option('GT', '3.6L V6'), option('R/T', '5.7L V8')],
  };
  await renderApp({ adapter: fake.adapter, session: member.session });
  await press('New vehicle');
  const sent = line =>
    fake.requests
      .filter(request => request.line === line)
      .map(({ body }) => body);
  return { fake, member, sent };
}

export async function decode(vin = DURANGO) {
  await type('VIN', vin);
  await press('Decode');
}

export async function next(times = 1) {
  for (let done = 0; done < times; done++) {
    await press('Next');
  }
}

/** From a finished first step to the description. */
export async function reachDescription(details = {}) {
  await next(3);
  for (const [label, text] of Object.entries({
    Price: '$19,500',
    Mileage: '48,208',
    ...details,
  })) {
    await type(label, text);
  }
  await next();
}

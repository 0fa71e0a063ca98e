import { screen } from '@testing-library/react-native';
import { decode, openWizard, press, reachDescription, type } from './driver';

async function generateOverOwnText(description) {
  const wizard = await openWizard();
  wizard.fake.description = description;
  await decode();
  await reachDescription();
  await type('Description', 'My own words');
  await press('Generate with AI');
  await press('Accept');
  return wizard;
}

it('sends only the allowed facts, and can undo what it replaced', async () => {
  const { sent } = await generateOverOwnText('A roomy SUV.');
  expect(await screen.findByDisplayValue('A roomy SUV.')).toBeOnTheScreen();
  expect(sent('POST /ai/description').map(Object.keys)).toEqual([
    ['specs', 'features', 'mileage', 'exteriorColor', 'interiorColor'],
  ]);
  await press('Undo');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'My own words',
  );
});

it('keeps the text when generation fails', async () => {
  await generateOverOwnText(null);
  expect(
    await screen.findByText("Couldn't generate; write it yourself"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'My own words',
  );
});

it('asks once, and again only after a colleague withdraws consent', async () => {
  const { fake, member } = await generateOverOwnText('First.');
  await screen.findByText(/Written by AI/);
  fake.description = 'Second.';
  await press('Generate with AI');
  expect(await screen.findByDisplayValue('Second.')).toBeOnTheScreen();

  await member.post(`/dealerships/${member.dealership.id}/ai-consent`, {
    accepted: false,
  });
  await screen.findByText(/Written by AI/);
  await press('Generate with AI');
  expect(
    await screen.findByRole('button', { name: 'Decline' }),
  ).toBeOnTheScreen();
});

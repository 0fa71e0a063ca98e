import { act, fireEvent, screen } from '@testing-library/react-native';
import { API_URL, renderApp, setNetwork } from '../../../../test/app/renderApp';
import { createFakeApi } from '../../../../test/fakeApi';
import { useSession } from '../../../stores/session';
import { PhotoPager } from '../PhotoPager';
import { VehiclePhoto } from '../VehiclePhoto';

const DECORATIVE = { includeHiddenElements: true };
const images = () => screen.findAllByTestId('cached-image', DECORATIVE);

async function show(ui) {
  const fake = createFakeApi();
  const member = fake.addMember('sales');
  await renderApp({ adapter: fake.adapter, session: member.session, ui });
  return { fake, ...member };
}

it('loads only the first two of 30 photos, as the signed-in member', async () => {
  const paths = Array.from({ length: 30 }, (_, index) => `/p${index}`);
  const { session, dealership } = await show(
    <PhotoPager paths={paths} title="2016 Honda CR-V" />,
  );
  const headers = {
    Authorization: `Bearer ${session.sessionToken}`,
    'X-Dealership-Id': dealership.id,
  };
  expect((await images()).map(image => image.props.source)).toEqual(
    ['/p0?size=thumb', '/p0', '/p1?size=thumb', '/p1'].map(path => ({
      uri: API_URL + path,
      headers,
    })),
  );
});

it('renews an expired token when a photo fails, and loads it with the new one', async () => {
  const { fake, session } = await show(<VehiclePhoto path="/p0" />);
  const [image] = await images();
  fake.fail(401, { matching: /memberships/, times: 1 });
  await act(async () => fireEvent(image, 'error'));

  const [again] = await images();
  const renewed = useSession.getState().session.sessionToken;
  expect(renewed).not.toBe(session.sessionToken);
  expect(again.props.source.headers.Authorization).toBe(`Bearer ${renewed}`);
});

it('tries a photo again when the connection returns', async () => {
  await show(<VehiclePhoto path="/p0" />);
  const [image] = await images();
  await setNetwork(false);
  fireEvent(image, 'error');
  expect(screen.queryByTestId('cached-image', DECORATIVE)).toBeNull();
  await setNetwork(true);
  expect(await images()).toHaveLength(1);
});

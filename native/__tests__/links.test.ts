import { Linking } from 'react-native';
import { links } from '../links';

it('opens a link that the system says it cannot', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await links.open('tel:+13125550142');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13125550142');
});

it('rejects when no app takes the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(links.open('mailto:dana@example.com')).rejects.toThrow(
    'No Activity found',
  );
});

it('has no initial link after a plain start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);
  expect(await links.initial()).toBeNull();
});

it('passes on incoming links until told to stop', () => {
  const remove = jest.fn();
  const heard = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  const stop = links.subscribe(heard);
  Linking.addEventListener.mock.lastCall[1]({
    url: 'com.lotlight.app://leads/1',
  });
  stop();
  expect(heard).toHaveBeenCalledWith('com.lotlight.app://leads/1');
  expect(remove).toHaveBeenCalled();
});

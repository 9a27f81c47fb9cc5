import { pressButton, renderApp } from '@test/render-app';
import { screen } from 'expo-router/testing-library';

it('leads from an unknown link to Now Playing', async () => {
  await renderApp({ initialUrl: '/unknown' });
  await pressButton('Go to Now Playing');
  expect(screen).toHavePathname('/');
});

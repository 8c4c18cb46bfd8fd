import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { WELCOME_SEEN_SETTING } from '../../src/constants/onboarding';
import { STAND_IN_VIEWS } from '../standIns/views';

/** Renders the whole app over `services`, from createTestServices. */
export async function renderApp(
  services,
  { showsWelcome = false, loadServices = async () => services } = {},
) {
  services.settings.set(WELCOME_SEEN_SETTING, !showsWelcome);
  const platform = { ...services.platform, views: STAND_IN_VIEWS };
  const view = render(<App platform={platform} loadServices={loadServices} />);
  // Lets the launch settle.
  await act(async () => {});
  return view;
}

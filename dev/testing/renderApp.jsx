import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { WELCOME_SEEN_SETTING } from '../../src/constants/onboarding';
import { STAND_IN_VIEWS } from '../standIns/views';

/** Renders the whole app over `services`, from createTestServices. */
export function renderApp(services, { showsWelcome = false } = {}) {
  services.settings.set(WELCOME_SEEN_SETTING, !showsWelcome);
  const platform = { ...services.platform, views: STAND_IN_VIEWS };
  return render(
    <App platform={platform} loadServices={async () => services} />,
  );
}

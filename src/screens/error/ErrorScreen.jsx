import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

/** Shown when the app cannot start, or when a screen fails to render. */
export function ErrorScreen({ title, error, resetErrorBoundary }) {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState title={title} error={error} onRetry={resetErrorBoundary} />
      </ScreenScrollView>
    </Screen>
  );
}

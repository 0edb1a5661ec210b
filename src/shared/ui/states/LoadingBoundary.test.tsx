import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LoadingBoundary } from './LoadingBoundary';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("shows loaded content without React's own retry", () => {
  // React retries only when the thrown promise settles.
  const pendingPromise = new Promise(() => undefined);
  let isLoaded = false;
  function Content() {
    if (!isLoaded) throw pendingPromise;
    return <Text>Loaded</Text>;
  }
  render(
    <LoadingBoundary>
      <Content />
    </LoadingBoundary>,
  );
  isLoaded = true;
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

import { act, render, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { ServicesContext } from '../../services';
import { OverlayProvider } from './OverlayProvider';
import { ToastOutlet } from './ToastOutlet';
import { createToastStore, ToastContext } from './toastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("does not restart a toast's timeout when another screen shows it", () => {
  const services = createTestDevice();
  const toastStore = createToastStore();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ToastContext value={toastStore}>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastContext>
    </ServicesContext>
  );
  render(<ToastOutlet key="first" />, { wrapper });
  act(() => toastStore.getState().showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3_000));
  screen.rerender(<ToastOutlet key="second" />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1_000));
  expect(screen.queryByText('Saved')).toBeNull();
});

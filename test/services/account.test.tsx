import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Button, Linking, Platform } from 'react-native';

import { NativeDateTimeInput } from '@/services/account/NativeDateTimeInput';
import { NativeQrScanner } from '@/services/account/NativeQrScanner';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.clearAllMocks());

describe('NativeQrScanner', () => {
  function pressAllowWhileDenied(canAskAgain: boolean) {
    const requestPermission = jest.fn();
    const permission = { granted: false, canAskAgain };
    (useCameraPermissions as jest.Mock).mockReturnValue([permission, requestPermission, jest.fn()]);
    const renderDenied = (requestAccess: () => void) => (
      <Button title="Allow" onPress={requestAccess} />
    );
    render(<NativeQrScanner onScan={jest.fn()} overlay={null} renderDenied={renderDenied} />);
    fireEvent.press(screen.getByText('Allow'));
    return requestPermission;
  }

  test('prompts again while the system allows it', () => {
    expect(pressAllowWhileDenied(true)).toHaveBeenCalled();
  });

  test('opens the system settings after a permanent denial', () => {
    pressAllowWhileDenied(false);
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('NativeDateTimeInput', () => {
  test('reports the calendar date picked on iOS', () => {
    const onChange = jest.fn();
    render(<NativeDateTimeInput mode="date" label="Date" value="2027-01-11" onChange={onChange} />);
    const [props] = (DateTimePicker as jest.Mock).mock.lastCall;
    props.onValueChange({}, new Date(2027, 2, 14, 23, 30));
    expect(onChange).toHaveBeenCalledWith('2027-03-14');
  });

  test('opens the Android dialog at the current wall-clock time', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativeDateTimeInput mode="time" label="Time" value="02:30" onChange={jest.fn()} />);
    fireEvent.press(screen.getByLabelText('Time, 2:30 AM'));
    platform.restore();
    const [{ value }] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
  });
});

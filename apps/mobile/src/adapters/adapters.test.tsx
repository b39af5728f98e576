import '@business-travel/test/app/native-module-mocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Appearance, I18nManager, Text } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { PhotoAccessDeniedError } from '../files';
import { layoutDirection } from './layout-direction';
import { NativeMapView } from './map-view';
import { mediaPicker } from './media-picker';
import { systemAppearance } from './system-appearance';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('layoutDirection', () => {
  it.each([
    { isRTL: false, direction: 'rtl', reloadCount: 1 },
    { isRTL: true, direction: 'ltr', reloadCount: 1 },
    { isRTL: true, direction: 'rtl', reloadCount: 0 },
    { isRTL: false, direction: 'ltr', reloadCount: 0 },
  ])(
    'reloads $reloadCount times for $direction when isRTL is $isRTL',
    async ({ isRTL, direction, reloadCount }) => {
      jest.replaceProperty(I18nManager, 'isRTL', isRTL);

      await layoutDirection.applyDirection(direction);

      expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
    },
  );
});

describe('systemAppearance', () => {
  it('removes the override for the "system" appearance', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemAppearance.applyAppearance('system');

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });
});

describe('mediaPicker.pickPhotos', () => {
  function rejectPicker(code) {
    ImageCropPicker.openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  it('resolves to no URIs after a cancellation', async () => {
    rejectPicker('E_PICKER_CANCELLED');

    expect(await mediaPicker.pickPhotos(3)).toEqual([]);
  });

  it('rejects with PhotoAccessDeniedError without the library permission', async () => {
    rejectPicker('E_NO_LIBRARY_PERMISSION');

    await expect(mediaPicker.pickPhotos(3)).rejects.toThrow(PhotoAccessDeniedError);
  });
});

describe('NativeMapView', () => {
  it('keeps a press on a marker from reaching the map', () => {
    const markers = [{ id: 'hotel', coordinates: { lat: 0, lng: 0 }, view: <Text>Hotel</Text> }];
    render(<NativeMapView mapStyle={{}} camera={{ center: [0, 0], zoom: 10 }} markers={markers} />);
    const event = { stopPropagation: jest.fn() };

    fireEvent.press(screen.getByText('Hotel'), event);

    expect(event.stopPropagation).toHaveBeenCalled();
  });
});

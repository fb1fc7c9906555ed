import { beforeEach, expect, jest, test } from '@jest/globals';
import { renderHook, waitFor } from '@testing-library/react-native';
import { PortsContext } from '../../device/PortsContext';
import { usePhotoPicker } from './usePhotoPicker';

const mockStoredValues = new Map();
const mockAddImages = jest.fn();

jest.mock('../../store', () => ({
  useLocalValueActions: ({ key }) => ({
    getValue: () => mockStoredValues.get(key) ?? null,
    setValue: async (value) => mockStoredValues.set(key, value),
  }),
}));
jest.mock('./usePhotoList', () => ({ usePhotoListActions: () => ({ addImages: mockAddImages }) }));

const target = { parentId: 'tree-1', mode: 'draft' };
const images = [{ uri: 'file:///cache/picked.jpg' }];

function renderPicker(photoPicker) {
  const wrapper = ({ children }) => <PortsContext value={{ photoPicker }}>{children}</PortsContext>;
  return renderHook(usePhotoPicker, { wrapper }).result.current;
}

beforeEach(() => {
  mockStoredValues.clear();
  mockAddImages.mockClear();
});

test('a selection that a kill interrupted is added to the target it was picked for', async () => {
  const pickImages = jest.fn(() => new Promise(() => {}));
  void renderPicker({ pickImages }).pickPhotos(target);
  await waitFor(() => expect(pickImages).toHaveBeenCalled());

  await renderPicker({ getPendingImages: async () => images }).recoverPickedPhotos();

  expect(mockAddImages.mock.calls).toEqual([[images, target]]);
});

test('a completed selection is not recovered again', async () => {
  await renderPicker({ pickImages: async () => images }).pickPhotos(target);

  await renderPicker({ getPendingImages: async () => images }).recoverPickedPhotos();

  expect(mockAddImages).toHaveBeenCalledTimes(1);
});

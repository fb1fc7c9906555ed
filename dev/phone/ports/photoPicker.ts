import type { PhotoPickerPort } from '@swardline/mobile/src/device/ports';

export const photoPicker: PhotoPickerPort = {
  pickImages: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = true;
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file) })));
      input.oncancel = () => resolve([]);
      input.click();
    }),
  getPendingImages: async () => [],
};

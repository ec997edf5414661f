import type { PickFromGallery, Shot } from './media.types';

function shotOf(file: File): Shot {
  return { kind: file.type.startsWith('video/') ? 'video' : 'photo', file, name: file.name, mimeType: file.type };
}

// In a browser expo-image-picker drops the whole choice if one file is of another type, and does not say which.
export const pickFromGallery: PickFromGallery = async () => {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,video/*', multiple: true, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], shotOf);
};

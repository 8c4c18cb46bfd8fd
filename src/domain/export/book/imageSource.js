import { getExtension } from '../fileNames';

export function createImageDataUri(path, base64) {
  const extension = getExtension(path);
  return `data:image/${extension === 'jpg' ? 'jpeg' : extension};base64,${base64}`;
}

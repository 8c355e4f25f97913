import { themes } from '@/design';
import { decodeImage } from './decode.web';
import { fitPhoto, nudgePhoto, type Photo, type PhotoShape, type PhotoSource, type Rendering } from './shape';

/** Only a phone's or tablet's browser opens a camera for a file field. */
export const hasCamera: boolean = window.matchMedia('(pointer: coarse)').matches;

async function render(original: ImageBitmap, { crop, width, height, quality }: Rendering): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and a canvas would make it black.
  pen.fillStyle = themes.mono.colors.paper;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(original, crop.originX, crop.originY, crop.width, crop.height, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function convert(file: Blob, shape: PhotoShape): Promise<Photo> {
  const original = await decodeImage(file);
  try {
    return await fitPhoto(original, shape, (rendering) => render(original, rendering));
  } finally {
    original.close();
  }
}

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    hidden: true,
  });
  if (source === 'camera') input.capture = 'environment';
  // Safari reports no choice from a field outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      input.remove();
      resolve(input.files?.[0]);
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export async function pickPhoto(source: PhotoSource, shape: PhotoShape = nudgePhoto): Promise<Photo | null> {
  const file = await chooseFile(source);
  return file ? convert(file, shape) : null;
}

export function watchPastedPhotos(onPhoto: (photo: Promise<Photo>) => void): () => void {
  function take(event: Event, transfer: DataTransfer | null): void {
    const file = transfer?.files[0];
    if (!file) return;
    event.preventDefault();
    onPhoto(convert(file, nudgePhoto));
  }
  function onPaste(event: ClipboardEvent): void {
    // Word processors put a picture of copied text beside the text.
    const isDocumentText =
      event.clipboardData?.types.includes('text/html') && event.clipboardData.getData('text/plain');
    if (!isDocumentText) take(event, event.clipboardData);
  }
  function onDragOver(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }
  const watching = new AbortController();
  const { signal } = watching;
  document.addEventListener('paste', onPaste, { signal });
  document.addEventListener('dragover', onDragOver, { signal });
  document.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  return () => watching.abort();
}

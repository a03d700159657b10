import { createPicture } from '../../support/photos.js';

/** Presses `button` and answers the file chooser with `file`, by default a small JPEG. */
export async function choosePhoto(button, file, format = 'jpeg') {
  const buffer = file ?? (await createPicture().jpeg().toBuffer());
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.tap(),
  ]);
  await fileChooser.setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}

import sharp from 'sharp';
import { renderPhoto } from '../../dev/sample/photos/renderPhoto';

/** Landscape pixels with a location, tagged to be shown turned upright, as a camera saves them. */
async function createCameraPhoto() {
  const { full } = await renderPhoto('peaks-upload');
  return sharp(full)
    .resize(3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '27/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

export async function chooseFile(app, subject, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(`${subject}: Gallery`),
  ]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await createCameraPhoto()),
  });
}

export async function fillWizardUpToPhotos(app) {
  await app.press('Add a listing');
  await app.press(/^Route or region/);
  await app.press(/^Poon Hill/);
  await app.fillField('Title', 'Poon Hill with Gita');
  await app.fillField('Description', 'Five easy days.');
  await app.press('Next: Details');
  await app.press('Next: Price');
  await app.fillField('Price per person (NPR)', 'Rs. 45,000/-');
  await app.fillField('Meeting point', 'Lakeside');
  await app.press('Next: Photos');
}

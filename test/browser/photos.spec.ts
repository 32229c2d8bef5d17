import { expect, getButton, getEditorField, getEntryRows, openApp, test } from '../support/browser';
import { choosePhotos, getEditorPhotos } from '../support/photo-actions';
import { findDrawnRedCorner } from '../support/photo-pixels';
import { createTestImage, LISBON_EXIF } from '../support/photos';

async function selectPhotoAction(page, index, action) {
	await getEditorPhotos(page).nth(index).click();
	await getButton(page, action).click();
}

test('adds, refuses, reorders, removes, places and views photos', async ({ page }) => {
	await openApp(page);
	await getButton(page, 'New entry').click();
	await getEditorField(page).fill('Lisbon');
	const lisbon = await createTestImage({ width: 1200, height: 800, exif: LISBON_EXIF });
	await choosePhotos(page, 'Add photo', {
		'lisbon.jpg': lisbon,
		'cut.jpg': lisbon.slice(0, -200),
		'turned.jpg': await createTestImage({ orientation: 3 }),
		'drawing.webp': await createTestImage({ format: 'webp' }),
	});
	await expect(getEditorPhotos(page)).toHaveCount(3);
	await expect(page.getByText('cut.jpg: The file is incomplete')).toBeVisible();
	await getButton(page, 'Dismiss').click();
	await expect(page.getByText('Use the photo’s date and place?')).toBeVisible();
	await getButton(page, 'Use them').click();
	await expect(getButton(page, /^Date and time: .*2025, (18|6):30/)).toBeVisible();

	const getFirstCorner = () => findDrawnRedCorner(getEditorPhotos(page).first());
	await selectPhotoAction(page, 1, 'Move earlier');
	await expect.poll(getFirstCorner).toBe('bottom right');
	await selectPhotoAction(page, 0, 'Place in the text');
	await expect(getEditorField(page)).toHaveValue(/photo:/);
	await selectPhotoAction(page, 0, 'Remove photo');
	await expect(getEditorPhotos(page)).toHaveCount(2);
	await expect(getEditorField(page)).not.toHaveValue(/photo:/);
	await getButton(page, 'Undo').click();
	await expect(getEditorPhotos(page)).toHaveCount(3);
	await getButton(page, 'Close editor').click();

	await getEntryRows(page).click();
	await page.reload();
	await expect(page.getByTestId('entry-gallery').getByRole('button')).toHaveCount(2);
	await getButton(page.getByTestId('entry-body'), 'Photo 1 of 3').click();
	await expect(page.getByTestId('photo-pager').locator('img').first()).toBeAttached();
	await page.keyboard.press('ArrowRight');
	await expect(page.getByTestId('photo-details')).toContainText(/X100V38.7250°\sN, 9.1500°\sW/);
	await page.keyboard.press('Escape');
	await expect(getButton(page, 'Close photo')).toBeHidden();
	await expect(getButton(page, 'Edit')).toBeVisible();
});

test('makes a Quick photo entry, and takes pasted and dropped photos up to ten', async ({
	page,
}) => {
	await openApp(page);
	await choosePhotos(page, 'Quick photo', {
		'lisbon.jpg': await createTestImage({ exif: LISBON_EXIF }),
	});
	await expect(getButton(page, /^Date and time: .*2025/)).toBeVisible();

	const bytes = [...(await createTestImage({ format: 'png' }))];
	const sendFiles = (type, fileCount) =>
		getEditorField(page).evaluate(
			(field, args) => {
				const data = new DataTransfer();
				for (let index = 1; index <= args.fileCount; index++) {
					data.items.add(new File([new Uint8Array(args.bytes)], `${index}.png`));
				}
				const options = {
					bubbles: true,
					cancelable: true,
					clipboardData: data,
					dataTransfer: data,
				};
				field.dispatchEvent(
					new (args.type === 'paste' ? ClipboardEvent : DragEvent)(args.type, options),
				);
			},
			{ type, fileCount, bytes },
		);
	await sendFiles('paste', 1);
	await expect(getEditorPhotos(page)).toHaveCount(2);
	await sendFiles('drop', 9);
	await expect(page.getByText('9.png: An entry holds up to 10 photos.')).toBeVisible();
	await getButton(page, 'Close editor').click();
	await expect(getEntryRows(page)).toContainText('10 photos');
});

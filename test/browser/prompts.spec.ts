import { expect, getButton, getEditorField, getEntryRows, openApp, test } from '../support/browser';
import { DESKTOP_VIEWPORT } from '../support/chromium';

test.use({ viewport: DESKTOP_VIEWPORT });

test('the prompt card offers another prompt, starts an entry and turns off', async ({ page }) => {
	await openApp(page);
	await expect(getButton(page, 'Write about this')).toBeEnabled();
	const promptText = page.getByTestId('prompt-text');
	const firstPrompt = await promptText.innerText();
	await getButton(page, 'Another prompt').click();
	await expect(promptText).not.toHaveText(firstPrompt);

	const prompt = await promptText.innerText();
	await getButton(page, 'Write about this').click();
	await expect(getEditorField(page)).toBeFocused();
	await page.keyboard.type('My answer');
	await expect(getEditorField(page)).toHaveValue(`${prompt}\n\nMy answer`);
	await getButton(page, 'Close editor').click();
	await expect(getEntryRows(page)).toHaveCount(1);

	await getButton(page, 'Turn off prompts').click();
	await expect(page.getByTestId('prompt-card')).toBeHidden();
});

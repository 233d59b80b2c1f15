/** Opens the browser's file chooser with these attributes on its input. Call it straight from a press. */
export function chooseInBrowser(
  attributes: Record<string, string> = {},
): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

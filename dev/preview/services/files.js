/** @type {import('../../../src/services/types').FilePickerService['pickSpreadsheet']} */
export function pickSpreadsheet() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formPart: file });
    });
    input.click();
  });
}

/** @type {import('../../../src/services/types').ShareService['shareFile']} */
export async function downloadFile({ fileName, mimeType, base64 }) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = `data:${mimeType};base64,${base64}`;
  link.click();
}

const readableForMs = 60_000;

/** A download, since a browser blocks a tab that opens long after the tap. */
export async function openPdf(name: string, bytes: Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }),
  );
  link.download = `${name}.pdf`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), readableForMs);
}

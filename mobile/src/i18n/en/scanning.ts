export const scanning = {
  viewfinder: 'Camera',
  typeCode: 'Type code',
  typeHint: 'Type the code and press Enter',
  useCamera: 'Use camera',
  submit: 'Enter',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  denied: 'The camera is not allowed',
  unavailable: 'No camera is available',
  openSettings: 'Open Settings',
  tryCamera: 'Try the camera again',
  browserSettings: {
    title: 'Allow the camera',
    steps:
      'Tap the icon beside this page’s address, open its settings and set Camera to Allow. There is no need to reload.',
  },
  labels: { field: 'Code', example: 'As printed under the QR code' },
  products: {
    title: 'Scan a barcode',
    hint: 'Point at the product’s barcode',
    field: 'Barcode',
    example: 'The digits under the bars',
    unknown: 'No product has the barcode {{code}}',
  },
} as const;

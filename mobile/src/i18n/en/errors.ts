export const errors = {
  unreachable: 'No connection. Try again when you have signal.',
  server_error: 'The server is having trouble. Try again in a moment.',
  busy: 'The server is busy. Try again in a moment.',
  superseded: 'Your sign-in has changed. Try again.',
  storage: 'Not saved: this phone may be full. Free some space and try again.',
  newerData:
    'This phone’s data is from a newer Outlet Link. Update the app to open it.',
  cameraDenied: 'Outlet Link is not allowed to use the camera.',
  noCamera: 'This phone has no camera. Choose a photo instead.',
  photoUnreadable: 'That photo could not be read. Try another.',
  photoTooLarge: 'That photo is larger than {{megabytes}} MB. Try another.',
} as const;

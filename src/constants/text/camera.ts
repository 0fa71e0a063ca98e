export const cameraText = {
  torch: 'Torch',
  openSettings: 'Open settings',
  deniedTitle: 'Camera access is off',
  unavailableTitle: 'The camera didn’t start',

  photos: {
    title: 'Take photos',
    denied:
      'Lotlight needs the camera to photograph vehicles. Allow it in the system settings, then come back.',
    unavailable:
      'Another app may be using it. You can also choose photos from the library.',
  },
  shutter: 'Take photo',
  done: 'Done',
  shotFailed:
    'That photo wasn’t saved. Check the device’s free space and try again.',

  barcodes: {
    title: 'Scan the VIN',
    denied:
      'Lotlight needs the camera to read VIN barcodes. Allow it in the system settings, or type the VIN.',
    unavailable: 'Another app may be using it. You can also type the VIN.',
  },
  aim: 'Aim at the barcode on the driver’s door frame or under the windshield.',
  struggling:
    'No VIN yet. Fill the box with the barcode, hold still, and tilt away from glare.',
  typeInstead: 'Type it instead',
} as const;

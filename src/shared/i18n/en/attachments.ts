export const attachments = {
  size: { kilobytes: '{{size}} KB', megabytes: '{{size}} MB' },
  photoNumber: 'Photo {{number}}',
  addedAt: 'Added {{time}}',
  field: {
    title: 'Photos and files · {{fileCount}} of {{maxCount}}',
    photosTitle: 'Photos · {{fileCount}} of {{maxCount}}',
    camera: 'Camera',
    gallery: 'Gallery',
    pdf: 'PDF',
    full: 'A record holds at most 30 photos and files. Remove one to add another.',
    galleryUnavailable: 'Couldn’t open the gallery. Check Kilopost’s access to photos in Settings.',
  },
  problems: {
    missing: {
      label: 'Missing',
      message: 'This file is no longer on this phone. Remove it and add it again.',
    },
    refused: {
      label: 'Not sent',
      message: 'This file couldn’t be uploaded. Remove it and add it again.',
    },
  },
  rejections: {
    photoEmpty:
      'A photo came back empty and wasn’t added. Check the phone’s storage and try again.',
    photoUndecodable: 'A file couldn’t be read as a photo and wasn’t added. Choose another one.',
    photoTooLarge: 'A photo couldn’t be reduced to 2 MB and wasn’t added. Take it again.',
    pdfEmpty: 'That file is empty. Download it again or choose another one.',
    pdfTooLarge: 'That PDF is over the 50 MB limit. Split it or export it at a lower resolution.',
    notPdf: 'That file isn’t a PDF. Export it as a PDF first.',
    pdfTruncated: 'That PDF is incomplete. Download it again, then add it.',
    pdfPasswordProtected:
      'That PDF needs a password, so others couldn’t open it. Add a copy without one.',
    pdfDamaged: 'That PDF is damaged and can’t be opened. Export it again.',
  },
  camera: {
    denied: {
      title: 'Camera access is off',
      message:
        'Allow the camera in Settings to photograph the work here, or add photos that you have already taken.',
    },
    unavailable: {
      title: 'The camera isn’t available',
      message: 'Another app may be using it. You can add photos that you have already taken.',
    },
    useGallery: 'Choose from gallery',
  },
  details: {
    open: 'View full screen',
    caption: 'Caption',
    captionPlaceholder: 'What it shows, and where',
    removePhoto: 'Remove photo',
    removePdf: 'Remove PDF',
    removeTitle: 'Remove “{{name}}”?',
    removePhotoMessage:
      'A photo taken in Kilopost isn’t in your gallery, so you can’t add it back.',
    removePdfMessage: 'It comes off this record. Your original file isn’t touched.',
  },
  gallery: {
    openPhoto: 'Open photo {{number}} of {{photoCount}}',
    pdfSummary: 'PDF · {{size}}',
  },
  photo: {
    position: '{{number}} of {{photoCount}}',
    previous: 'Previous photo',
    next: 'Next photo',
    offline: 'Loads when you’re online',
    unavailable: 'Photo unavailable',
  },
  pdf: {
    page: 'Page {{pageNumber}}',
    position: 'Page {{pageNumber}} of {{pageCount}}',
    goToPage: 'Go to page',
    previous: 'Previous page',
    next: 'Next page',
    downloading: 'Downloading',
    transferred: '{{transferredSize}} of {{size}}',
    notOnPhone: {
      title: 'Not on this phone yet',
      hint: 'This {{size}} file downloads as soon as you have a signal. After that it opens offline too.',
    },
    passwordProtected: {
      title: 'This PDF needs a password',
      hint: 'Ask for a copy without one, or share it to an app that can unlock it.',
    },
    unreadable: {
      title: 'This PDF can’t be opened',
      hint: 'The file is damaged. Ask whoever added it for a new copy.',
    },
  },
};

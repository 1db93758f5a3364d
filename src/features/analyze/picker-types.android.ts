// An MP4 or MOV counts as video, and some providers report any song as plain bytes.
export const PICKER_TYPES = ['audio/*', 'video/mp4', 'video/quicktime', 'application/octet-stream'];
